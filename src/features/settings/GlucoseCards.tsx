import type { ReactElement } from 'react';
import { GLUCOSE_UNITS } from '@/core/units';
import { Card } from '@/design/components/Card';
import { Choice } from '@/design/components/Chip';
import { settingsText } from '@/i18n/catalogue/settings';
import { changeSettings } from '@/state/settings';
import { useApp, useAppState, useFormat } from '../shell/appContext';
import { ThresholdField } from './ThresholdField';

export function GlucoseCards(): ReactElement {
  const app = useApp();
  const unit = useAppState((state) => state.settings.unit);
  const format = useFormat();
  return (
    <>
      <Card
        icon="dawn"
        title={settingsText.patterns}
        caption={settingsText.patternsNote(format.unit)}
      >
        <ThresholdField setting="riseThreshold" />
        <ThresholdField setting="hypoThreshold" />
      </Card>
      <Card icon="range" title={settingsText.range} order={1}>
        <ThresholdField setting="rangeLow" />
        <ThresholdField setting="rangeHigh" />
      </Card>
      <Card icon="glucose" title={settingsText.unit} order={2}>
        <Choice
          label={settingsText.unit}
          options={GLUCOSE_UNITS}
          nameOf={String}
          value={unit}
          onChange={(chosen) => changeSettings(app, { unit: chosen })}
        />
      </Card>
    </>
  );
}
