import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useLook } from '../theme';
import { control, corner, face, space } from '../tokens';

interface Props extends TextInputProps {
  label: string;
  invalid?: boolean;
}

export function TextField({ label, invalid, style, ...rest }: Props): ReactElement {
  const { palette } = useLook();
  const colours = {
    color: palette.text,
    backgroundColor: palette.card,
    borderColor: invalid ? palette.low : palette.outline,
  };
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={palette.muted}
      cursorColor={palette.accent}
      {...rest}
      style={[styles.field, colours, style]}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: control.touch,
    minWidth: 0,
    paddingHorizontal: space.snug,
    paddingVertical: space.tight,
    borderWidth: 1,
    borderRadius: corner.field,
    fontFamily: face.regular,
    fontSize: 16,
  },
});
