import type { ReactElement } from 'react';
import { View } from 'react-native';
import { commonText } from '@/i18n/catalogue/common';
import { flow } from '../layout';
import { Button } from './Button';
import { Notice } from './Notice';

interface Props {
  question: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks in place, before a step that cannot be undone. */
export function Confirm({
  question,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: Props): ReactElement {
  return (
    <View style={flow.stack}>
      <Notice tone="problem" text={question} />
      <Button tone="danger" label={confirmLabel} onPress={onConfirm} />
      <Button tone="quiet" label={cancelLabel ?? commonText.cancel} onPress={onCancel} />
    </View>
  );
}
