import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { G, Path, Svg, Text } from 'react-native-svg';
import { useLayout } from '../layout';
import { useLook } from '../theme';
import { face } from '../tokens';
import type { Canvas, Scene } from './scene';
import { pathAttributes, ROUND_STROKES, textAttributes } from './svgAttributes';

const LABEL_SIZE = 11.5;
/** Beyond this, labels would crowd out the data. The figures also stand as text beside a chart. */
const LARGEST_LABEL_SCALE = 1.35;

/** The room for a chart that fills a card. */
export function useCardCanvas(height: number): Canvas {
  const { cardInnerWidth, fontScale, isTablet } = useLayout();
  const window = useWindowDimensions();
  return {
    width: cardInnerWidth,
    // A phone on its side is as wide as a tablet, but a chart must still fit its height.
    height: Math.round(Math.min(height * (isTablet ? 1.35 : 1), window.height / 2)),
    fontSize: LABEL_SIZE * Math.min(fontScale, LARGEST_LABEL_SCALE),
  };
}

interface Props {
  scene: Scene;
  /** What a screen reader says. Without it, the picture is passed over. */
  label?: string;
}

export function SceneView({ scene, label }: Props): ReactElement {
  const { palette } = useLook();
  const picture = (
    <View aria-hidden>
      <Svg width={scene.width} height={scene.height}>
        <G {...ROUND_STROKES}>
          {scene.outlines.map((outline, index) => (
            <Path key={index} {...pathAttributes(outline, palette)} />
          ))}
        </G>
        {scene.labels.map((each, index) => (
          <Text
            key={index}
            {...textAttributes(each, palette)}
            fontFamily={each.bold ? face.bold : face.regular}
          >
            {each.text}
          </Text>
        ))}
      </Svg>
    </View>
  );
  if (!label) return picture;
  return (
    <View accessible role="img" aria-label={label}>
      {picture}
    </View>
  );
}
