import type { ReactElement, ReactNode, Ref } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';
import type { IconName } from '../icons';
import { flow } from '../layout';
import { useLook } from '../theme';
import { control, space } from '../tokens';
import { Icon, IconTile } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
}

export function InfoRow({
  title,
  detail,
  icon,
  children,
}: Props & { children?: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {icon && <IconTile name={icon} />}
      <View style={flow.fill}>
        <Text strong>{title}</Text>
        {detail && <Text size="caption">{detail}</Text>}
      </View>
      {children}
    </View>
  );
}

interface LinkProps extends Props {
  onPress(): void;
  end?: IconName;
  ref?: Ref<View>;
}

export function LinkRow({ onPress, end = 'next', ref, ...row }: LinkProps): ReactElement {
  return (
    <Touchable ref={ref} onPress={onPress}>
      <InfoRow {...row}>
        <Icon name={end} ink="muted" />
      </InfoRow>
    </Touchable>
  );
}

interface SwitchProps extends Props {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, onChange, ...row }: SwitchProps): ReactElement {
  const { palette } = useLook();
  // The browser's switch has a thumb colour of its own for "on".
  const thumb = { thumbColor: palette.onSky, activeThumbColor: palette.onSky };
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!value)}>
      <InfoRow {...row}>
        <Switch
          {...thumb}
          aria-label={row.title}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: palette.outline, true: palette.accent }}
          style={styles.switch}
        />
      </InfoRow>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: control.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
  },
  switch: { height: 28 },
});
