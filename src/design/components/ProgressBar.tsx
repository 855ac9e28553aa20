import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLook } from '../theme';
import { corner, space } from '../tokens';

/** `share` runs from 0 to 1. */
export function ProgressBar({ label, share }: { label: string; share: number }): ReactElement {
  const { palette } = useLook();
  const percent = Math.round(100 * Math.min(1, share));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: palette.tint }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: palette.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: space.tight, borderRadius: corner.pill } });
