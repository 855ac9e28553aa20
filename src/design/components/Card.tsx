import type { ReactElement, ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import type { IconName } from '../icons';
import { flow } from '../layout';
import { useLook } from '../theme';
import { corner, space } from '../tokens';
import { IconTile } from './Icon';
import { riseIn } from './riseIn';
import { Text } from './Text';

/** From this text size on, a title needs the card's whole width. */
const LARGE_TEXT = 1.5;

interface Props {
  title?: string;
  icon?: IconName;
  caption?: string;
  /** Its turn among the cards that fade in together. */
  order?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Card({ title, icon, caption, order = 0, style, children }: Props): ReactElement {
  const { palette, lift } = useLook();
  const { fontScale } = useWindowDimensions();
  const still = useReducedMotion();
  const entrance = !still && riseIn(order);
  return (
    <Animated.View style={[styles.card, lift, { backgroundColor: palette.card }, entrance, style]}>
      {title && (
        <View style={styles.heading}>
          {icon && fontScale < LARGE_TEXT && <IconTile name={icon} />}
          <Text role="heading" aria-level={2} size="title" style={flow.fill}>
            {title}
          </Text>
        </View>
      )}
      {caption && <Text size="caption">{caption}</Text>}
      {children}
    </Animated.View>
  );
}

export function Divider(): ReactElement {
  const { palette } = useLook();
  return <View style={{ height: 1, backgroundColor: palette.line }} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: corner.card, padding: space.base, gap: space.snug },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.snug },
});
