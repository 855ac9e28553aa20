import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { NightDate } from '@/core/calendar/dates';
import { hasAnyLow, type NightAnalysis } from '@/core/night/night';
import { Text } from '@/design/components/Text';
import { flow } from '@/design/layout';
import { lookOf } from '@/design/nightLook';
import { useLook } from '@/design/theme';
import { control, corner } from '@/design/tokens';
import { trendsText } from '@/i18n/catalogue/trends';
import type { Format } from '@/i18n/format';
import { openForNight } from '../shell/navigation';
import { ClassSwatch } from './ClassLegend';

interface Props {
  /** Null is a blank before the month's first day or after its last. */
  date: NightDate | null;
  night?: NightAnalysis;
  format: Format;
}

export function CalendarDay({ date, night, format }: Props): ReactElement {
  const { palette } = useLook();
  const number = date && (
    <Text
      size="caption"
      strong={!!night}
      ink={night ? 'text' : 'muted'}
      maxFontSizeMultiplier={1.5}
    >
      {Number(date.slice(-2))}
    </Text>
  );
  if (!night) return <View style={[flow.centre, styles.day]}>{number}</View>;

  const ground = { backgroundColor: palette[lookOf(night).ground] };
  const ring = hasAnyLow(night) && [styles.ring, { outlineColor: palette.low }];
  return (
    <Pressable
      role="button"
      aria-label={trendsText.nightInBrief(night, format)}
      onPress={() => openForNight('night', night.nightDate)}
      style={({ pressed }) => [flow.centre, styles.day, ground, ring, pressed && styles.pressed]}
    >
      {number}
      <ClassSwatch classification={night.classification} drawnAs="mark" />
    </Pressable>
  );
}

export function LowRingSample(): ReactElement {
  const { palette } = useLook();
  return <View style={[styles.sample, styles.ring, { outlineColor: palette.low }]} />;
}

const styles = StyleSheet.create({
  day: { flex: 1, minHeight: control.touch, borderRadius: corner.field },
  ring: { outlineWidth: 2, outlineOffset: -2, outlineStyle: 'solid' },
  pressed: { opacity: 0.6 },
  sample: { width: 14, height: 14, margin: 2, borderRadius: 5 },
});
