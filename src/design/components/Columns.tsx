import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { flow, useLayout } from '../layout';

interface Props {
  first: ReactNode;
  second: ReactNode;
}

/** Side by side on a tablet; one under the other on a phone. */
export function Columns({ first, second }: Props): ReactElement {
  const { isTablet } = useLayout();
  const column = [flow.sections, isTablet && flow.fill];
  return (
    <View style={[flow.sections, isTablet && styles.sideBySide]}>
      <View style={column}>{first}</View>
      <View style={column}>{second}</View>
    </View>
  );
}

/** Small cards that share a row when the column has room for that. */
export function Abreast({ children }: { children: ReactNode }): ReactElement {
  const { isRoomy } = useLayout();
  return <View style={[flow.sections, isRoomy && styles.abreast]}>{children}</View>;
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start' },
  abreast: { flexDirection: 'row' },
});
