import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { IconName } from '../icons';
import { flow } from '../layout';
import { useLook } from '../theme';
import { corner, space, type Ink } from '../tokens';
import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
  info: { ground: 'tint', ink: 'text', icon: 'info' },
  problem: { ground: 'lowTint', ink: 'low', icon: 'warning' },
} satisfies Record<string, { ground: Ink; ink: Ink; icon: IconName }>;

interface Props {
  text: string;
  tone?: keyof typeof TONES;
  /** A small control at the end of the line. */
  children?: ReactNode;
}

export function Notice({ text, tone = 'info', children }: Props): ReactElement {
  const { palette } = useLook();
  const { ground, ink, icon } = TONES[tone];
  const isProblem = tone === 'problem';

  useEffect(() => {
    // Phones do not read out a new alert by its role alone.
    if (isProblem) AccessibilityInfo.announceForAccessibility(text);
  }, [isProblem, text]);

  return (
    <View style={[flow.row, styles.notice, { backgroundColor: palette[ground] }]}>
      <Icon name={icon} ink={isProblem ? ink : 'accent'} size={18} />
      <Text role={isProblem ? 'alert' : undefined} size="caption" ink={ink} style={flow.fill}>
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.snug, borderRadius: corner.notice },
});
