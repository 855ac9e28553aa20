import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/design/components/Button';
import { Notice } from '@/design/components/Notice';
import { flow } from '@/design/layout';
import { commonText } from '@/i18n/catalogue/common';
import type { Sharing } from './useSharing';

export function SharingRetry({
  sharing,
  text,
}: {
  sharing: Sharing;
  text: string;
}): ReactElement | null {
  if (sharing.status !== 'failed') return null;
  return (
    <View style={flow.stack}>
      <Notice tone="problem" text={text} />
      <Button tone="quiet" icon="retry" label={commonText.retry} onPress={sharing.start} />
    </View>
  );
}
