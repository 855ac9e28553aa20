import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../components/Text';
import { flow } from '../layout';
import { space } from '../tokens';
import type { Outline } from './scene';
import { SceneView } from './SceneView';

/** A swatch's outline is drawn around this point. */
export const SWATCH_CENTRE = 9;

export function Swatch({ outline }: { outline: Outline }): ReactElement {
  const side = 2 * SWATCH_CENTRE;
  return <SceneView scene={{ width: side, height: side, outlines: [outline], labels: [] }} />;
}

interface Props {
  entries: { name: string; sample: ReactElement }[];
}

export function Legend({ entries }: Props): ReactElement {
  return (
    <View style={[flow.wrap, styles.legend]}>
      {entries.map(({ name, sample }) => (
        <View key={name} style={[flow.row, flow.close, flow.shrink]}>
          {sample}
          <Text size="caption" style={flow.shrink}>
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ legend: { columnGap: space.base, rowGap: space.hair } });
