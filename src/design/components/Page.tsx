import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { flow, useLayout } from '../layout';
import { useLook } from '../theme';
import { space } from '../tokens';
import { Scroller } from './Scroller';
import { TitleBar, type TitleBarProps } from './TitleBar';

interface Props extends TitleBarProps {
  children: ReactNode;
}

/** A scrolling page under a plain large title. */
export function Page({ children, ...titleBar }: Props): ReactElement {
  const { palette } = useLook();
  const { contentWidth } = useLayout();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[flow.fill, { backgroundColor: palette.page, paddingTop: top }]}>
      <Scroller automaticallyAdjustKeyboardInsets>
        <View style={[styles.content, { width: contentWidth, paddingBottom: bottom + space.wide }]}>
          <TitleBar {...titleBar} />
          {children}
        </View>
      </Scroller>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { alignSelf: 'center', gap: space.base, paddingTop: space.wide },
});
