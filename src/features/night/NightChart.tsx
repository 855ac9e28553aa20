import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { NightAnalysis } from '@/core/night/night';
import { sliceSeries } from '@/core/night/series';
import { CurveCursor } from '@/design/charts/CurveCursor';
import { Legend, Swatch, SWATCH_CENTRE } from '@/design/charts/Legend';
import { nightScene } from '@/design/charts/nightScene';
import { markAt } from '@/design/charts/scene';
import { SceneView, useCardCanvas } from '@/design/charts/SceneView';
import { useLayout } from '@/design/layout';
import { space } from '@/design/tokens';
import { nightText } from '@/i18n/catalogue/night';
import { cursorText, curveLabel } from '@/i18n/catalogue/nightStory';
import { useFormat } from '../shell/appContext';

const FINGER_STICK = markAt('square', SWATCH_CENTRE, SWATCH_CENTRE, 48, { fill: 'text' });

export function NightChart({ night }: { night: NightAnalysis }): ReactElement {
  const format = useFormat();
  const { isTall, isTablet, contentWidth } = useLayout();
  const canvas = useCardCanvas(isTablet ? 270 : 190);
  const width = isTall ? contentWidth - 2 * space.base : canvas.width;
  const scene = nightScene(night, { ...canvas, width }, format);
  const readings = sliceSeries(night.trace, scene.span);
  const hasReadings = readings.times.length > 0;
  const label = curveLabel(night, format);
  return (
    <>
      <View>
        <SceneView scene={scene} label={hasReadings ? undefined : label} />
        {hasReadings && (
          <CurveCursor
            scene={scene}
            readings={readings}
            label={label}
            describe={(point) => cursorText(night, point, format)}
          />
        )}
      </View>
      {sliceSeries(night.fingerSticks, scene.span).times.length > 0 && (
        <Legend
          entries={[{ name: nightText.fingerStick, sample: <Swatch outline={FINGER_STICK} /> }]}
        />
      )}
    </>
  );
}
