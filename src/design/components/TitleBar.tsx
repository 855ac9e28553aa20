import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { flow, useLayout } from '../layout';
import { space, type Ink } from '../tokens';
import { Text } from './Text';

/** The least width that a title needs beside the controls, at the usual text size. */
const TITLE_WIDTH = 130;

export interface TitleBarProps {
  title: string;
  caption?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

interface Props extends TitleBarProps {
  ink?: Ink;
  size?: 'large' | 'title';
}

export function TitleBar({
  title,
  caption,
  leading,
  trailing,
  ink,
  size = 'large',
}: Props): ReactElement {
  const { fontScale } = useLayout();
  return (
    <View style={[flow.wrap, styles.bar]}>
      {leading}
      <View style={[styles.words, { flexBasis: TITLE_WIDTH * fontScale }]}>
        {caption && (
          <Text size="caption" ink={ink}>
            {caption}
          </Text>
        )}
        <Text role="heading" size={size} ink={ink}>
          {title}
        </Text>
      </View>
      <View style={flow.row}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { columnGap: space.snug },
  words: { flexGrow: 1, flexShrink: 1 },
});
