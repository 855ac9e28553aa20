import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Period } from '@/core/trends/period';
import { overlayScene } from '@/design/charts/overlayScene';
import { Ring } from '@/design/charts/Ring';
import { SceneView, useCardCanvas } from '@/design/charts/SceneView';
import { Card } from '@/design/components/Card';
import { Text } from '@/design/components/Text';
import { flow, useLayout } from '@/design/layout';
import { trendsText } from '@/i18n/catalogue/trends';
import { NO_FIGURE, percent } from '@/i18n/format';
import { useFormat } from '../shell/appContext';
import { ClassLegend } from './ClassLegend';

export function ScoreCard({ week }: { week: Period }): ReactElement {
  const { isRoomy } = useLayout();
  const score = week.dawnScorePct;
  return (
    <Card style={[isRoomy && flow.row, flow.sections]}>
      <Ring
        parts={[{ share: score ?? 0, ink: 'dawn' }]}
        figure={score === null ? NO_FIGURE : percent(score)}
        label={trendsText.score.label(week)}
      />
      <View style={[flow.shrink, flow.close]}>
        <Text role="heading" aria-level={2} size="title">
          {trendsText.score.title}
        </Text>
        <Text ink="muted">{trendsText.score.caption(week)}</Text>
        {week.lowNights.length > 0 && (
          <Text strong ink="low">
            {trendsText.score.lows(week)}
          </Text>
        )}
      </View>
    </Card>
  );
}

export function OverlayCard({ week }: { week: Period }): ReactElement {
  const format = useFormat();
  const canvas = useCardCanvas(180);
  const { title, empty, label } = trendsText.overlay;
  return (
    <Card icon="overlay" title={title} order={1}>
      {week.nights.length === 0 ? (
        <Text ink="muted">{empty}</Text>
      ) : (
        <>
          <SceneView
            scene={overlayScene(week.nights, canvas, format)}
            label={label(week, format)}
          />
          <ClassLegend nights={week.nights} drawnAs="line" />
        </>
      )}
    </Card>
  );
}
