import { use, type ReactElement } from 'react';
import { View } from 'react-native';
import { clockDistance } from '@/core/calendar/clockTime';
import { MINUTE } from '@/core/calendar/durations';
import { hoursFault, type SleepHours } from '@/core/night/sleepWindow';
import { Notice } from '@/design/components/Notice';
import { Text } from '@/design/components/Text';
import { flow } from '@/design/layout';
import { hoursText } from '@/i18n/catalogue/night';
import { duration } from '@/i18n/format';
import { AppContext, useFormat } from '../shell/appContext';

const FIELDS = [
  { key: 'bed', label: hoursText.bedtime },
  { key: 'wake', label: hoursText.wakeTime },
] as const;

interface Props {
  hours: SleepHours;
  onChange(hours: SleepHours): void;
}

export function HoursFields({ hours, onChange }: Props): ReactElement {
  const context = use(AppContext)!;
  const format = useFormat();
  const fault = hoursFault(hours);
  const length = duration(clockDistance(hours.bed, hours.wake) / MINUTE);
  return (
    <View style={flow.stack}>
      {FIELDS.map(({ key, label }) => (
        <View key={key} style={flow.spread}>
          <Text strong>{label}</Text>
          <context.TimePicker
            label={label}
            value={hours[key]}
            shownValue={format.clock(hours[key])}
            uses24Hour={format.locale.uses24Hour}
            onChange={(time) => onChange({ ...hours, [key]: time })}
          />
        </View>
      ))}
      {fault ? (
        <Notice tone="problem" text={hoursText.fault[fault]} />
      ) : (
        <Text size="caption">{hoursText.length(length)}</Text>
      )}
    </View>
  );
}
