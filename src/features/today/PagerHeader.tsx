import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RoundButton } from '@/design/components/Button';
import { TitleBar } from '@/design/components/TitleBar';
import { useLook } from '@/design/theme';
import { nightHeading } from '@/i18n/catalogue/nightStory';
import { todayText } from '@/i18n/catalogue/today';
import { useAppState, useFormat } from '../shell/appContext';
import type { Pager } from './usePager';

export function PagerHeader({ nights, index, onTurn }: Pager): ReactElement {
  const format = useFormat();
  const today = useAppState((state) => state.today);
  const { palette } = useLook();
  const turn = (icon: 'previous' | 'next', to: number): ReactElement => (
    <RoundButton
      tone="sky"
      icon={icon}
      label={todayText[icon]}
      disabled={!nights[to]}
      onPress={() => onTurn(to)}
    />
  );
  return (
    <>
      <TitleBar
        {...nightHeading(nights[index].nightDate, today, format)}
        ink="onSky"
        trailing={
          <>
            {turn('previous', index - 1)}
            {turn('next', index + 1)}
          </>
        }
      />
      <View aria-hidden style={styles.dots}>
        {nights.map(({ nightDate }, at) => (
          <View
            key={nightDate}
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
