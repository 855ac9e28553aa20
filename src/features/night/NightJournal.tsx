import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { NightDate } from '@/core/calendar/dates';
import { tagLabels } from '@/core/journal/journal';
import { Divider } from '@/design/components/Card';
import { Text } from '@/design/components/Text';
import { flow } from '@/design/layout';
import { useLook } from '@/design/theme';
import { corner, space } from '@/design/tokens';
import { useAppState } from '../shell/appContext';

export function NightJournal({ date }: { date: NightDate }): ReactElement | null {
  const { palette } = useLook();
  const entry = useAppState((state) => state.journal[date]);
  const labels = tagLabels(
    entry,
    useAppState((state) => state.tags),
  );
  if (labels.length === 0 && !entry?.note) return null;
  return (
    <>
      {labels.length > 0 && (
        <View style={flow.wrap}>
          {labels.map((label) => (
            <View key={label} style={[flow.shrink, styles.tag, { backgroundColor: palette.tint }]}>
              <Text size="caption" strong ink="accent">
                {label}
              </Text>
            </View>
          ))}
        </View>
      )}
      {!!entry?.note && <Text ink="muted">{entry.note}</Text>}
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  tag: {
    paddingHorizontal: space.snug,
    paddingVertical: 6,
    borderRadius: corner.notice,
  },
});
