import { useState, type ReactElement } from 'react';
import type { DoseDay } from '@/core/trends/doseWeek';
import { doseScene } from '@/design/charts/doseScene';
import { SceneView, useCardCanvas } from '@/design/charts/SceneView';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { Text } from '@/design/components/Text';
import { trendsText } from '@/i18n/catalogue/trends';
import { InjectionDayChoice } from '../settings/InjectionDayCard';
import { useAppState, useFormat } from '../shell/appContext';

export function DoseWeekCard({ days }: { days: DoseDay[] }): ReactElement {
  const format = useFormat();
  const { width, fontSize } = useCardCanvas(0);
  const isSet = useAppState((state) => state.settings.injectionDay !== null);
  const [choosing, setChoosing] = useState(false);
  const text = trendsText.dose;
  if (days.length === 0) {
    return (
      <Card icon="dose" title={text.title}>
        <Text ink="muted">{isSet ? text.empty : text.unset}</Text>
        {choosing && <InjectionDayChoice />}
        {!choosing && !isSet && (
          <Button tone="quiet" label={text.setDay} onPress={() => setChoosing(true)} />
        )}
      </Card>
    );
  }
  const label = [text.title, ...days.map((day) => text.line(day, format))].join('. ');
  return (
    <Card icon="dose" title={text.title}>
      <SceneView scene={doseScene(days, { width, fontSize }, format)} label={label} />
      <Text size="caption">{text.caption}</Text>
    </Card>
  );
}
