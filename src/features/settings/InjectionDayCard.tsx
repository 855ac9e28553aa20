import type { ReactElement } from 'react';
import { weekdaysFrom } from '@/core/calendar/month';
import { Card } from '@/design/components/Card';
import { Choice } from '@/design/components/Chip';
import { settingsText } from '@/i18n/catalogue/settings';
import { changeSettings } from '@/state/settings';
import { useApp, useAppState, useFormat } from '../shell/appContext';

export function InjectionDayChoice(): ReactElement {
  const app = useApp();
  const format = useFormat();
  const day = useAppState((state) => state.settings.injectionDay);
  return (
    <Choice
      label={settingsText.injection.title}
      options={[...weekdaysFrom(format.locale.firstWeekday), null]}
      nameOf={(option) =>
        option === null ? settingsText.noInjection : format.weekday(option, 'weekdayShort')
      }
      value={day}
      onChange={(injectionDay) => changeSettings(app, { injectionDay })}
    />
  );
}

export function InjectionDayCard(): ReactElement {
  return (
    <Card icon="dose" {...settingsText.injection}>
      <InjectionDayChoice />
    </Card>
  );
}
