import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isAnalyzable, type NightAnalysis } from '@/core/night/night';
import { Card } from '@/design/components/Card';
import { Figure } from '@/design/components/Figure';
import { Icon } from '@/design/components/Icon';
import { Notice } from '@/design/components/Notice';
import { Text } from '@/design/components/Text';
import { flow } from '@/design/layout';
import { lookOf } from '@/design/nightLook';
import { useLook } from '@/design/theme';
import { corner, space } from '@/design/tokens';
import { nightText } from '@/i18n/catalogue/night';
import { badgeOf, cautions, lowLines, nightSentence } from '@/i18n/catalogue/nightStory';
import { coverage } from '@/i18n/format';
import { useFormat } from '../shell/appContext';
import { NightChart } from './NightChart';

export function ResultCard({ night }: { night: NightAnalysis }): ReactElement {
  const format = useFormat();
  const { palette } = useLook();
  const look = lookOf(night);
  return (
    <Card>
      {lowLines(night, format).map((line) => (
        <View key={line} style={[flow.row, styles.pill, { backgroundColor: palette.low }]}>
          <Icon name="low" ink="card" size={18} />
          <Text size="caption" strong ink="card" style={flow.fill}>
            {line}
          </Text>
        </View>
      ))}
      <View style={flow.spread}>
        <View
          style={[flow.row, flow.shrink, styles.pill, { backgroundColor: palette[look.ground] }]}
        >
          <Icon name={look.icon} ink={look.text} size={18} />
          <Text strong ink={look.text} style={flow.shrink}>
            {badgeOf(night)}
          </Text>
        </View>
        {isAnalyzable(night) ? (
          <Figure value={format.signed(night.riseMgdl)} unit={format.unit} />
        ) : (
          <Figure value={coverage(night.coveragePct)} unit={nightText.coverage} />
        )}
      </View>
      <Text ink="muted">{nightSentence(night, format)}</Text>
      <NightChart night={night} />
      {cautions(night, format).map((caution) => (
        <Notice key={caution} text={caution} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 36,
    paddingHorizontal: space.snug,
    paddingVertical: space.hair,
    borderRadius: corner.notice,
  },
});
