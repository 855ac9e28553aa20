import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { RoundButton } from '@/design/components/Button';
import { commonText } from '@/i18n/catalogue/common';
import { goBack } from './navigation';

export function openReferences(): void {
  router.navigate('/references');
}

export function ReferencesButton({ tone }: { tone?: 'sky' }): ReactElement {
  return (
    <RoundButton
      icon="references"
      tone={tone}
      label={commonText.references}
      onPress={openReferences}
    />
  );
}

export function BackButton(): ReactElement {
  return <RoundButton icon="back" label={commonText.back} onPress={goBack} />;
}
