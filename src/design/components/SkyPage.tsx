import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { flow, useLayout } from '../layout';
import { useLook } from '../theme';
import { space } from '../tokens';
import { Scroller } from './Scroller';

const SOLID_SKY = 128;
const FADE_SHARE = 0.4;
/** The first card begins this far up the solid sky. */
const OVERLAP = 20;

interface Props extends Pick<ScrollViewProps, 'refreshControl'> {
  header: ReactNode;
  children: ReactNode;
}

/** The sky grows with the header and scrolls with it, so that white text always lies on it. */
export function SkyPage({ header, refreshControl, children }: Props): ReactElement {
  const { palette } = useLook();
  const { contentWidth } = useLayout();
  const { height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const fade = OVERLAP + height * FADE_SHARE;
  const [sky, page] = [{ backgroundColor: palette.sky }, { backgroundColor: palette.page }];
  return (
    <View style={[flow.fill, page, { paddingTop: top }]}>
      <View style={[styles.backdrop, sky, { height: height / 2 }]} />
      <Scroller refreshControl={refreshControl} contentContainerStyle={styles.tall}>
        <View style={[styles.header, sky]}>
          <View style={[flow.stack, { width: contentWidth - space.tight }]}>{header}</View>
        </View>
        <View style={[styles.tall, styles.body, page]}>
          <LinearGradient
            colors={[palette.sky, palette.page]}
            locations={[OVERLAP / fade, 1]}
            style={[styles.backdrop, { height: fade }]}
          />
          {children}
        </View>
      </Scroller>
    </View>
  );
}

/** Holds cards to the page's width. */
export function SkyContent({ children }: { children: ReactNode }): ReactElement {
  const { contentWidth } = useLayout();
  return <View style={[styles.content, { width: contentWidth }]}>{children}</View>;
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: -1, left: 0, right: 0 },
  tall: { flexGrow: 1 },
  header: {
    minHeight: SOLID_SKY - OVERLAP,
    alignItems: 'center',
    paddingTop: space.wide,
    paddingBottom: space.base - 2,
  },
  body: { alignItems: 'center' },
  content: { alignSelf: 'center', gap: space.base, paddingBottom: space.base },
});
