import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/design/components/Button';
import { useLook } from '@/design/theme';
import type { TimePickerProps } from '../timePicker';

export function PhoneTimePicker(props: TimePickerProps): ReactElement {
  const { palette } = useLook();
  const [hour, minute] = props.value.split(':').map(Number);
  const picker = {
    mode: 'time',
    // A day on which no zone changed its clocks.
    value: new Date(2025, 0, 15, hour, minute),
    onValueChange: (_: unknown, time: Date) => props.onChange(lightFormat(time, 'HH:mm')),
  } as const;

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        accentColor={palette.accent}
        accessibilityLabel={props.label}
      />
    );
  }
  return (
    <Button
      tone="quiet"
      label={props.shownValue}
      aria-label={`${props.label}, ${props.shownValue}`}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: props.uses24Hour })}
    />
  );
}
