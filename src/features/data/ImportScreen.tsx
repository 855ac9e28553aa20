import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { Columns } from '@/design/components/Columns';
import { MessageCard } from '@/design/components/MessageCard';
import { Notice } from '@/design/components/Notice';
import { ProgressBar } from '@/design/components/ProgressBar';
import { InfoRow } from '@/design/components/Rows';
import { importText } from '@/i18n/catalogue/import';
import { useFormat } from '../shell/appContext';
import { SubPage } from '../shell/SubPage';
import { ImportedCard } from './ImportedCard';
import { ImportPreview } from './ImportPreview';
import { useImport } from './useImport';

function ImportSteps(): ReactElement {
  const format = useFormat();
  const { step, choose, read, confirm } = useImport();
  const another = <Button tone="quiet" label={importText.chooseAnother} onPress={choose} />;
  switch (step.name) {
    case 'choosing':
      return (
        <MessageCard icon="import" {...importText.invitation}>
          {step.problem && <Notice tone="problem" text={step.problem} />}
          <Button label={importText.choose} onPress={choose} />
        </MessageCard>
      );
    case 'reading':
    case 'importing':
      return (
        <MessageCard icon="import" title={importText[step.name]}>
          <ProgressBar label={importText[step.name]} share={step.share} />
        </MessageCard>
      );
    case 'asking':
      return (
        <MessageCard
          icon="calendar"
          title={importText.whichDate}
          body={importText.ambiguity(step.question.example)}
        >
          {step.question.meanings.map(({ order, date }) => (
            <Button
              key={order}
              label={format.date(date, 'full')}
              onPress={() => read(step.text, order)}
            />
          ))}
          {another}
        </MessageCard>
      );
    case 'done':
      return (
        <MessageCard icon="check" {...importText.done(format.dates(step.found.dates))}>
          <Button label={importText.seeNights} onPress={() => router.dismissTo('/')} />
          {another}
        </MessageCard>
      );
    default:
      return (
        <ImportPreview found={step.found}>
          {step.name === 'failed' && <Notice tone="problem" text={importText.failed} />}
          <Button label={importText.confirm} onPress={() => confirm(step.found)} />
          {another}
        </ImportPreview>
      );
  }
}

export function ImportScreen(): ReactElement {
  const help = (
    <>
      <ImportedCard />
      <Card icon="unknown" title={importText.whereFrom} order={1}>
        {importText.guides.map((guide) => (
          <InfoRow key={guide.title} {...guide} />
        ))}
      </Card>
    </>
  );
  return (
    <SubPage title={importText.title}>
      <Columns first={<ImportSteps />} second={help} />
    </SubPage>
  );
}
