import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { Columns } from '@/design/components/Columns';
import { MessageCard } from '@/design/components/MessageCard';
import { InfoRow } from '@/design/components/Rows';
import { Text } from '@/design/components/Text';
import { commonText } from '@/i18n/catalogue/common';
import { healthText } from '@/i18n/catalogue/health';
import { welcomeText } from '@/i18n/catalogue/welcome';
import type { HealthProblem } from '@/services/health/healthSource';
import { connectHealth, finishWelcome, finishWelcomeIfAllowed } from '@/state/welcome';
import { useApp } from '../shell/appContext';
import { DeniedCard } from './DeniedCard';

export function Connection(): ReactElement {
  const app = useApp();
  const { store } = app.services.health;
  const [asking, setAsking] = useState(false);
  const [problem, setProblem] = useState<HealthProblem | null>(null);

  useEffect(() => {
    if (problem !== 'denied') return;
    return app.services.device.onForeground(() => void finishWelcomeIfAllowed(app));
  }, [app, problem]);

  async function ask(): Promise<void> {
    setAsking(true);
    setProblem(await connectHealth(app));
    setAsking(false);
  }

  const goOn = (
    <Button tone="quiet" label={welcomeText.goOnWithout} onPress={() => finishWelcome(app)} />
  );
  if (problem === 'denied') return <DeniedCard>{goOn}</DeniedCard>;
  if (problem) {
    return (
      <MessageCard icon="warning" {...healthText.problem(problem, store)}>
        <Button icon="retry" label={commonText.retry} busy={asking} onPress={ask} />
        {goOn}
      </MessageCard>
    );
  }
  const { reads } = welcomeText;
  return (
    <Columns
      first={
        <Card>
          <InfoRow icon="glucose" {...reads.glucose} />
          <InfoRow icon="sleep" {...reads.sleep} />
          <InfoRow icon="workout" {...reads.workouts} />
          <InfoRow icon="food" {...reads.carbs} />
          {store === 'appleHealth' && <InfoRow icon="drink" {...reads.alcohol} />}
        </Card>
      }
      second={
        <Card icon="lock" title={welcomeText.readOnly.title} order={1}>
          <Text ink="muted">{welcomeText.readOnly.body}</Text>
          <Button label={welcomeText.connect} busy={asking} onPress={ask} />
        </Card>
      }
    />
  );
}
