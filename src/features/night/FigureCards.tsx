import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { NightAnalysis } from '@/core/night/night';
import { Swatch, SWATCH_CENTRE } from '@/design/charts/Legend';
import { landmarkAt, type Landmark } from '@/design/charts/nightScene';
import { Ring } from '@/design/charts/Ring';
import { rangeParts } from '@/design/charts/ringScene';
import { Card } from '@/design/components/Card';
import { Abreast } from '@/design/components/Columns';
import { Text } from '@/design/components/Text';
import { flow } from '@/design/layout';
import { nightText } from '@/i18n/catalogue/night';
import { rangeOf, rangeSentence, readingFigure } from '@/i18n/catalogue/nightStory';
import { NO_FIGURE, percent } from '@/i18n/format';
import { useFormat } from '../shell/appContext';

interface Props {
  night: NightAnalysis;
}

function RangeCard({ night }: Props): ReactElement {
  const format = useFormat();
  const { tirPct, belowPct, abovePct } = night;
  return (
    <Card order={1} style={[flow.centre, flow.stack]}>
      <Ring
        parts={rangeParts(night)}
        figure={tirPct === null ? NO_FIGURE : percent(tirPct)}
        label={rangeSentence(night, format)}
      />
      <View aria-hidden style={flow.centre}>
        <Text size="caption">{nightText.inRange(rangeOf(night.computedWith, format))}</Text>
        {!!belowPct && (
          <Text size="caption" strong ink="low">
            {nightText.below(percent(belowPct))}
          </Text>
        )}
        {!!abovePct && (
          <Text size="caption" strong ink="dawnText">
            {nightText.above(percent(abovePct))}
          </Text>
        )}
      </View>
    </Card>
  );
}

function LandmarkRow({ night, landmark }: Props & { landmark: Landmark }): ReactElement {
  const format = useFormat();
  const time = night[`${landmark}Time`];
  return (
    <View accessible style={flow.row}>
      <Swatch outline={landmarkAt(landmark, night, SWATCH_CENTRE, SWATCH_CENTRE)} />
      <View style={flow.fill}>
        <Text size="caption" strong ink="text">
          {nightText[landmark]}
        </Text>
        {time !== null && <Text size="caption">{format.time(time, night.zone)}</Text>}
      </View>
      <Text size="figure">{readingFigure(night, night[`${landmark}Mgdl`], format)}</Text>
    </View>
  );
}

export function FigureCards({ night }: Props): ReactElement {
  return (
    <Abreast>
      <RangeCard night={night} />
      <Card order={2} style={[flow.close, styles.landmarks]}>
        <LandmarkRow night={night} landmark="nadir" />
        <LandmarkRow night={night} landmark="peak" />
        <LandmarkRow night={night} landmark="waking" />
      </Card>
    </Abreast>
  );
}

const styles = StyleSheet.create({
  landmarks: { flexGrow: 1, flexShrink: 1, justifyContent: 'space-around' },
});
