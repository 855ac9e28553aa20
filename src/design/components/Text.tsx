import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { useLook } from '../theme';
import { face, type Ink } from '../tokens';

interface Props extends TextProps {
  size?: keyof typeof sizes;
  ink?: Ink;
  strong?: boolean;
  centred?: boolean;
}

export function Text({ size = 'body', ink, strong, centred, style, ...rest }: Props): ReactElement {
  const { palette } = useLook();
  const color = palette[ink ?? (size === 'caption' ? 'muted' : 'text')];
  return (
    <NativeText
      {...rest}
      style={[sizes[size], strong && styles.strong, centred && styles.centred, { color }, style]}
    />
  );
}

const sizes = StyleSheet.create({
  large: { fontFamily: face.bold, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: face.semibold, fontSize: 22, lineHeight: 29 },
  figure: { fontFamily: face.bold, fontSize: 22, lineHeight: 29 },
  body: { fontFamily: face.regular, fontSize: 16, lineHeight: 23 },
  caption: { fontFamily: face.regular, fontSize: 13, lineHeight: 19 },
});

const styles = StyleSheet.create({
  strong: { fontFamily: face.semibold },
  centred: { textAlign: 'center' },
});
