import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { NightDate } from '@/core/calendar/dates';
import { RoundButton } from '@/design/components/Button';
import { TitleBar } from '@/design/components/TitleBar';
import { useLook } from '@/design/theme';
import { nightHeading } from '@/i18n/catalogue/nightStory';
import { todayText } from '@/i18n/catalogue/today';
import { useAppState, useFormat } from '../shell/appContext';

interface Props {
  dates: NightDate[];
  index: number;
  onTurn(index: number): void;
}

export function PagerHeader({ dates, index, onTurn }: Props): ReactElement {
  const format = useFormat();
  const today = useAppState((state) => state.today);
  const { palette } = useLook();
  const turn = (icon: 'previous' | 'next', to: number): ReactElement => (
    <RoundButton
      tone="sky"
      icon={icon}
      label={todayText[icon]}
      disabled={!dates[to]}
      onPress={() => onTurn(to)}
    />
  );
  return (
    <>
      <TitleBar
        {...nightHeading(dates[index], today, format)}
        ink="onSky"
        trailing={
          <>
            {turn('previous', index - 1)}
            {turn('next', index + 1)}
          </>
        }
      />
      <View aria-hidden style={styles.dots}>
        {dates.map((date, at) => (
          <View
            key={date}
            style={[styles.dot, at === index && styles.current, { backgroundColor: palette.onSky }]}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
  dot: { width: 6, height: 6, borderRadius: 3, opacity: 0.45 },
  current: { width: 20, opacity: 1 },
});
