import type { ReactElement } from 'react';
import { Card } from '@/design/components/Card';
import { Columns } from '@/design/components/Columns';
import { Text } from '@/design/components/Text';
import { aboutText, privacyPolicy } from '@/i18n/catalogue/legal';
import { SubPage } from '../shell/SubPage';

export function PolicyPage(): ReactElement {
  const cards = privacyPolicy.map(({ title, paragraphs }, order) => (
    <Card key={title} title={title} order={order}>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph}>{paragraph}</Text>
      ))}
    </Card>
  ));
  const half = Math.ceil(cards.length / 2);
  return (
    <SubPage title={aboutText.policy.title}>
      <Columns first={cards.slice(0, half)} second={cards.slice(half)} />
    </SubPage>
  );
}
