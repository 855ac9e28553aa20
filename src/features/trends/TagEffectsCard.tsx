import type { ReactElement } from 'react';
import { View } from 'react-native';
import { isClear } from '@/core/trends/statistics';
import type { TagEffect } from '@/core/trends/tagEffects';
import { Card } from '@/design/components/Card';
import { Text } from '@/design/components/Text';
import { flow } from '@/design/layout';
import { trendsText } from '@/i18n/catalogue/trends';
import { useFormat } from '../shell/appContext';

export function TagEffectsCard({ effects }: { effects: TagEffect[] }): ReactElement {
  const format = useFormat();
  const { title, caption, empty, basis, line } = trendsText.tags;
  return (
    <Card icon="tag" title={title}>
      {effects.map((effect) => (
        <View key={effect.tag.key} accessible role="group" aria-label={line(effect, format)}>
          <View style={flow.spread}>
            <Text strong style={flow.shrink}>
              {effect.tag.label}
            </Text>
            <Text strong>{format.change(effect.effectMgdl)}</Text>
          </View>
          <View style={flow.spread}>
            <Text size="caption">{basis(effect)}</Text>
            <Text
              size="caption"
              strong={isClear(effect.p)}
              ink={isClear(effect.p) ? 'accent' : 'muted'}
            >
              {trendsText.verdict(effect.p)}
            </Text>
          </View>
        </View>
      ))}
      {effects.length === 0 ? (
        <Text ink="muted">{empty}</Text>
      ) : (
        <Text size="caption">{caption}</Text>
      )}
    </Card>
  );
}
