import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TAG_LIMIT } from '@/core/journal/journal';
import { RoundButton } from '@/design/components/Button';
import { Notice } from '@/design/components/Notice';
import { TextField } from '@/design/components/TextField';
import { flow } from '@/design/layout';
import { commonText } from '@/i18n/catalogue/common';
import { tagsText } from '@/i18n/catalogue/journal';
import type { TagFault } from '@/state/tags';

const PURPOSES = {
  add: { label: tagsText.newTag, action: tagsText.add, icon: 'add' },
  rename: { label: tagsText.name, action: commonText.save, icon: 'check' },
} as const;

interface Props {
  purpose: keyof typeof PURPOSES;
  name: string;
  fault: TagFault | null;
  onChange(name: string): void;
  onSubmit(): void;
}

export function TagNameField({ purpose, name, fault, onChange, onSubmit }: Props): ReactElement {
  const { label, action, icon } = PURPOSES[purpose];
  return (
    <View style={flow.stack}>
      <View style={flow.row}>
        <TextField
          label={label}
          placeholder={label}
          value={name}
          invalid={fault !== null}
          maxLength={TAG_LIMIT}
          autoFocus={purpose === 'rename'}
          enterKeyHint="done"
          onChangeText={onChange}
          onSubmitEditing={onSubmit}
          style={flow.fill}
        />
        <RoundButton icon={icon} label={action} onPress={onSubmit} />
      </View>
      {fault && <Notice tone="problem" text={tagsText.fault[fault]} />}
    </View>
  );
}
