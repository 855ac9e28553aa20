import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { flow } from '../layout';
import { useLook } from '../theme';
import { control, corner, space } from '../tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  role?: 'button' | 'checkbox' | 'radio';
  checked?: boolean;
}

export function Chip({ label, onPress, role = 'button', checked }: ChipProps): ReactElement {
  const { palette } = useLook();
  const resting = role === 'button' ? palette.tint : palette.card;
  const backgroundColor = checked ? palette.accent : resting;
  const borderColor = backgroundColor === palette.card ? palette.line : backgroundColor;
  const ink = checked ? 'onAccent' : role === 'button' ? 'accent' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      onPress={onPress}
      style={[styles.chip, { backgroundColor, borderColor }]}
    >
      {checked && role === 'checkbox' && <Icon name="check" ink={ink} size={16} />}
      <Text size="caption" strong ink={ink} style={flow.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

interface ChoiceProps<Value> {
  label: string;
  options: readonly Value[];
  nameOf(option: Value): string;
  value: Value | undefined;
  onChange(value: Value): void;
}

export function Choice<Value>({
  label,
  options,
  nameOf,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={flow.wrap}>
      {options.map((option) => (
        <Chip
          key={String(option)}
          role="radio"
          label={nameOf(option)}
          checked={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: control.touch,
    minWidth: control.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.hair,
    paddingHorizontal: space.base - 2,
    paddingVertical: space.hair,
    borderWidth: 1,
    borderRadius: corner.card,
  },
});
