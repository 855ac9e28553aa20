import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { Button } from '@/design/components/Button';
import { MessageCard } from '@/design/components/MessageCard';
import { Page } from '@/design/components/Page';
import { commonText } from '@/i18n/catalogue/common';

interface Props {
  retry(): unknown;
  message?: { title: string; body: string };
}

export function RecoveryScreen({ retry, message = commonText.recovery }: Props): ReactElement {
  useEffect(() => hideSplash(), []);
  return (
    <Page title={commonText.appName}>
      <MessageCard icon="warning" {...message}>
        <Button icon="retry" label={commonText.retry} onPress={retry} />
      </MessageCard>
    </Page>
  );
}
