import { least } from 'd3-array';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Trends } from '@/core/trends/trends';
import { scatterScene } from '@/design/charts/scatterScene';
import { SceneView, useCardCanvas } from '@/design/charts/SceneView';
import { Card } from '@/design/components/Card';
import { Text } from '@/design/components/Text';
import { control } from '@/design/tokens';
import { trendsText } from '@/i18n/catalogue/trends';
import { useFormat } from '../shell/appContext';
import { openForNight } from '../shell/navigation';
import { ClassLegend } from './ClassLegend';

function Scatter({ trends }: { trends: Trends }): ReactElement {
  const format = useFormat();
  const scene = scatterScene(trends.sleepNights, useCardCanvas(180), format);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(10)
    .onEnd((touch) => {
      const distance = ({ x, y }: { x: number; y: number }): number =>
        Math.hypot(x - touch.x, y - touch.y);
      const nearest = least(scene.points, distance)!;
      if (distance(nearest) <= control.touch / 2) openForNight('night', nearest.nightDate);
    });
  return (
    <>
      <GestureDetector gesture={tap} touchAction="pan-y">
        <View collapsable={false}>
          <SceneView scene={scene} label={trendsText.sleep.label(trends, format)} />
        </View>
      </GestureDetector>
      <ClassLegend nights={trends.sleepNights} drawnAs="mark" />
      <Text size="caption">{trendsText.sleep.hint(format.unit)}</Text>
    </>
  );
}

export function SleepLinkCard({ trends }: { trends: Trends }): ReactElement {
  const { title, sentence, correlation } = trendsText.sleep;
  return (
    <Card icon="scatter" title={title}>
      <View>
        {trends.sleepLink && <Text size="figure">{correlation(trends.sleepLink.r)}</Text>}
        <Text ink="muted">{sentence(trends)}</Text>
      </View>
      {trends.sleepNights.length > 0 && <Scatter trends={trends} />}
    </Card>
  );
}
