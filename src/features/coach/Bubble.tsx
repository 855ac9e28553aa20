import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { CoachMessage } from '@/core/coach/message';
import { Text } from '@/design/components/Text';
import { flow } from '@/design/layout';
import { useLook } from '@/design/theme';
import { corner, space } from '@/design/tokens';
import { coachText } from '@/i18n/catalogue/coach';
import { WeeksReportButton } from '../report/WeeksReportButton';
import { Citations } from './Citations';

const REPORT_WEEKS = 2;

export function Bubble({ message }: { message: CoachMessage }): ReactElement {
  const { palette } = useLook();
  if (message.role === 'user') {
    return (
      <View style={[styles.bubble, styles.question, { backgroundColor: palette.accent }]}>
        <Text ink="onAccent">{message.text}</Text>
      </View>
    );
  }

  const urgent = message.kind === 'emergency';
  const paragraphs = message.text.split('\n\n');
  return (
    <View
      style={[
        styles.bubble,
        styles.reply,
        { backgroundColor: urgent ? palette.lowTint : palette.page },
      ]}
    >
      {paragraphs.slice(0, -1).map((paragraph, index) => (
        <Text key={index} selectable strong={urgent} ink={urgent ? 'low' : 'text'}>
          {paragraph}
        </Text>
      ))}
      {!!message.nights?.length && <Citations dates={message.nights} />}
      {message.kind === 'dosing' && (
        <WeeksReportButton weeks={REPORT_WEEKS} label={coachText.report} />
      )}
      <Text size="caption">{paragraphs.at(-1)}</Text>
    </View>
  );
}

export function ThinkingBubble(): ReactElement {
  const { palette } = useLook();
  return (
    <View
      aria-live="polite"
      style={[styles.bubble, styles.reply, flow.row, { backgroundColor: palette.page }]}
    >
      <ActivityIndicator aria-hidden color={palette.accent} />
      <Text ink="muted">{coachText.thinking}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '94%',
    padding: space.base - 2,
    gap: space.tight + 2,
    borderRadius: corner.card - 4,
  },
  question: { alignSelf: 'flex-end', borderBottomRightRadius: space.hair },
  reply: { alignSelf: 'flex-start', borderBottomLeftRadius: space.hair },
});
