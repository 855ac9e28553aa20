import { useState, type ReactElement } from 'react';
import { hoursFault, type SleepHours } from '@/core/night/sleepWindow';
import { Card } from '@/design/components/Card';
import { Choice } from '@/design/components/Chip';
import { Text } from '@/design/components/Text';
import { healthText } from '@/i18n/catalogue/health';
import { settingsText } from '@/i18n/catalogue/settings';
import { changeSettings } from '@/state/settings';
import { HoursFields } from '../night/HoursFields';
import { useApp, useAppState } from '../shell/appContext';

const SOURCES = ['health', 'manual'] as const;

export function SleepCard(): ReactElement {
  const app = useApp();
  const source = useAppState((state) => state.settings.sleepSource);
  const bed = useAppState((state) => state.settings.manualBed);
  const wake = useAppState((state) => state.settings.manualWake);
  // Moving both times can pass through a pair that cannot be saved.
  const [impossible, setImpossible] = useState<SleepHours | null>(null);
  const names = { health: healthText.name[app.services.health.store], manual: settingsText.manual };

  function changeHours(hours: SleepHours): void {
    const fault = hoursFault(hours);
    setImpossible(fault && hours);
    if (!fault) void changeSettings(app, { manualBed: hours.bed, manualWake: hours.wake });
  }

  return (
    <Card icon="sleep" title={settingsText.sleep} order={3}>
      <Choice
        label={settingsText.sleepSource}
        options={SOURCES}
        nameOf={(option) => names[option]}
        value={source}
        onChange={(sleepSource) => changeSettings(app, { sleepSource })}
      />
      <Text size="caption">{settingsText.hoursNote[source]}</Text>
      <HoursFields hours={impossible ?? { bed, wake }} onChange={changeHours} />
    </Card>
  );
}
