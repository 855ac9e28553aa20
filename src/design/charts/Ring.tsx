import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../components/Text';
import { flow, useLayout } from '../layout';
import { ringScene, type RingPart } from './ringScene';
import { SceneView } from './SceneView';

const SIZE = 96;

interface Props {
  parts: RingPart[];
  figure: string;
  label: string;
}

export function Ring({ parts, figure, label }: Props): ReactElement {
  const { fontScale } = useLayout();
  return (
    <View accessible role="img" aria-label={label}>
      <SceneView scene={ringScene(parts, Math.round(SIZE * Math.max(1, fontScale)))} />
      <View style={[StyleSheet.absoluteFill, flow.centre]}>
        <Text size="figure">{figure}</Text>
      </View>
    </View>
  );
}
