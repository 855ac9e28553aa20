import { useState, type ReactElement } from 'react';
import { clockTimeOfWall } from '@/core/calendar/clockTime';
import { wallAt } from '@/core/calendar/zone';
import { hoursFault, type SleepHours } from '@/core/night/sleepWindow';
import { Button } from '@/design/components/Button';
import { Notice } from '@/design/components/Notice';
import { Scroller } from '@/design/components/Scroller';
import { sheetBody } from '@/design/components/Sheet';
import { Text } from '@/design/components/Text';
import { commonText } from '@/i18n/catalogue/common';
import { hoursText } from '@/i18n/catalogue/night';
import { correctNight, type CorrectionFault } from '@/state/corrections';
import { useApp } from '../shell/appContext';
import { goBack } from '../shell/navigation';
import { SheetRoute } from '../shell/SheetRoute';
import { HoursFields } from './HoursFields';
import { NightSheetGate, type NightSheetProps } from './NightSheetGate';

const FAULTS = { ...hoursText.fault, notSaved: commonText.notSaved };

function HoursForm({ night, heading }: NightSheetProps): ReactElement {
  const app = useApp();
  const [hours, setHours] = useState<SleepHours>({
    bed: clockTimeOfWall(wallAt(night.zone, night.windowStart)),
    wake: clockTimeOfWall(wallAt(night.zone, night.windowEnd)),
  });
  const [fault, setFault] = useState<CorrectionFault | null>(null);

  async function save(corrected: SleepHours | null): Promise<void> {
    const outcome = await correctNight(app, night.nightDate, corrected);
    setFault(outcome);
    if (!outcome) goBack();
  }

  const footer = (
    <>
      {fault && <Notice tone="problem" text={FAULTS[fault]} />}
      <Button
        label={commonText.save}
        disabled={hoursFault(hours) !== null}
        onPress={() => save(hours)}
      />
      {night.windowBasis === 'correction' && (
        <Button tone="quiet" label={hoursText.undo} onPress={() => save(null)} />
      )}
    </>
  );
  return (
    <SheetRoute {...heading} footer={footer}>
      <Scroller contentContainerStyle={sheetBody}>
        <Text ink="muted">{hoursText.intro}</Text>
        <HoursFields hours={hours} onChange={setHours} />
      </Scroller>
    </SheetRoute>
  );
}

export function HoursSheet(): ReactElement {
  return <NightSheetGate title={hoursText.title} Content={HoursForm} />;
}
