import type { ReactElement } from 'react';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { Columns } from '@/design/components/Columns';
import { InfoRow } from '@/design/components/Rows';
import { Text } from '@/design/components/Text';
import { legalText } from '@/i18n/catalogue/legal';
import { welcomeText } from '@/i18n/catalogue/welcome';

export function Introduction({ onAccept }: { onAccept(): void }): ReactElement {
  return (
    <Columns
      first={
        <Card>
          <InfoRow icon="dawn" {...welcomeText.promises.pattern} />
          <InfoRow icon="trends" {...welcomeText.promises.context} />
          <InfoRow icon="lock" {...welcomeText.promises.privacy} />
        </Card>
      }
      second={
        <Card icon="info" title={welcomeText.beforeYouStart} order={1}>
          <Text ink="muted">{legalText.disclaimer}</Text>
          <Button label={welcomeText.accept} onPress={onAccept} />
        </Card>
      }
    />
  );
}
