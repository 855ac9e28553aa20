import type { ReactElement } from 'react';
import { CLASSIFICATIONS, type Classification, type NightAnalysis } from '@/core/night/night';
import { Legend, Swatch, SWATCH_CENTRE } from '@/design/charts/Legend';
import { markAt, segment } from '@/design/charts/scene';
import { CLASS_LOOKS } from '@/design/nightLook';
import { nightText } from '@/i18n/catalogue/night';

interface SwatchProps {
  classification: Classification;
  drawnAs: 'line' | 'mark';
}

export function ClassSwatch({ classification, drawnAs }: SwatchProps): ReactElement {
  const { mark, dash, ink } = CLASS_LOOKS[classification];
  const middle = SWATCH_CENTRE;
  const outline =
    drawnAs === 'mark'
      ? markAt(mark, middle, middle, 56, { fill: ink })
      : { d: segment(1, middle, 2 * middle - 1, middle), stroke: ink, width: 2, dash };
  return <Swatch outline={outline} />;
}

interface Props extends Pick<SwatchProps, 'drawnAs'> {
  nights: readonly NightAnalysis[];
  more?: { name: string; sample: ReactElement }[];
}

/** Names the classes that these nights have. */
export function ClassLegend({ nights, drawnAs, more = [] }: Props): ReactElement {
  const entries = CLASSIFICATIONS.filter((each) =>
    nights.some((night) => night.classification === each),
  ).map((each) => ({
    name: nightText.badge[each],
    sample: <ClassSwatch classification={each} drawnAs={drawnAs} />,
  }));
  return <Legend entries={[...entries, ...more]} />;
}
