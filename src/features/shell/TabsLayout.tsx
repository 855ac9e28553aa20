import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/design/components/Icon';
import { Text } from '@/design/components/Text';
import { Touchable } from '@/design/components/Touchable';
import { flow } from '@/design/layout';
import { useLook } from '@/design/theme';
import { corner, space } from '@/design/tokens';
import { commonText } from '@/i18n/catalogue/common';

const TABS = [
  { name: 'index', icon: 'dawn' },
  { name: 'trends', icon: 'trends' },
  { name: 'settings', icon: 'settings' },
] as const;

const PRELOAD_MS = 700;

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { palette } = useLook();

  useEffect(() => {
    // One at a time, after launch, so that the first tap on a tab has nothing left to build.
    const timers = TABS.slice(1).map(({ name }, turn) =>
      setTimeout(() => navigation.preload(name), (turn + 1) * PRELOAD_MS),
    );
    return () => timers.forEach(clearTimeout);
  }, [navigation]);

  const surface = { backgroundColor: palette.card, borderColor: palette.line };
  return (
    <View
      role="tablist"
      style={[styles.bar, surface, { paddingBottom: Math.max(space.tight, insets.bottom) }]}
    >
      {TABS.map(({ name, icon }) => {
        const active = state.routes[state.index].name === name;
        const ink = active ? 'accent' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={active}
            onPress={() => navigation.navigate(name)}
            style={[flow.centre, styles.tab, active && { backgroundColor: palette.tint }]}
          >
            <Icon name={icon} ink={ink} size={22} />
            <Text size="caption" strong ink={ink} maxFontSizeMultiplier={1.6}>
              {commonText.tabs[name]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function TabsLayout(): ReactElement {
  return (
    <Tabs
      detachInactiveScreens
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingTop: space.tight,
    borderTopWidth: 1,
  },
  tab: { minWidth: 88, minHeight: 52, padding: space.hair, borderRadius: corner.pill },
});
