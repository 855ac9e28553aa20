import type { ReactElement, Ref } from 'react';
import { ActivityIndicator, StyleSheet, type View } from 'react-native';
import type { IconName } from '../icons';
import { flow } from '../layout';
import { useLook } from '../theme';
import { control, corner, space, type Ink } from '../tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = {
  main: { ground: 'accent', ink: 'onAccent' },
  quiet: { ground: 'tint', ink: 'accent' },
  danger: { ground: 'lowTint', ink: 'low' },
  sky: { ground: 'skyGlass', ink: 'onSky' },
} satisfies Record<string, { ground: Ink; ink: Ink }>;

interface Props {
  label: string;
  onPress(): void;
  tone?: keyof typeof TONES;
  icon?: IconName;
  disabled?: boolean;
}

export function Button({
  label,
  tone = 'main',
  icon,
  busy = false,
  onPress,
  ...rest
}: Props & { busy?: boolean; ref?: Ref<View> }): ReactElement {
  const { palette } = useLook();
  const { ground, ink } = TONES[tone];
  return (
    <Touchable
      {...rest}
      aria-busy={busy}
      onPress={() => busy || onPress()}
      style={[styles.pill, { backgroundColor: palette[ground] }]}
    >
      {busy && <ActivityIndicator aria-hidden color={palette[ink]} />}
      {!busy && icon && <Icon name={icon} ink={ink} />}
      <Text strong centred ink={ink} style={flow.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

export function RoundButton({
  label,
  tone = 'quiet',
  icon,
  ...rest
}: Props & { icon: IconName }): ReactElement {
  const { palette } = useLook();
  const { ground, ink } = TONES[tone];
  return (
    <Touchable
      {...rest}
      aria-label={label}
      style={[flow.centre, styles.round, { backgroundColor: palette[ground] }]}
    >
      <Icon name={icon} ink={ink} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: control.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tight,
    paddingHorizontal: space.base,
    paddingVertical: space.tight,
    borderRadius: corner.card,
  },
  round: { width: control.touch, height: control.touch, borderRadius: corner.pill },
});
