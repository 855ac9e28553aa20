import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonText } from '@/i18n/catalogue/common';
import { flow, useLayout } from '../layout';
import { useLook } from '../theme';
import { corner, space } from '../tokens';
import { RoundButton } from './Button';
import { riseIn } from './riseIn';
import { TitleBar, type TitleBarProps } from './TitleBar';

export interface SheetProps extends Omit<TitleBarProps, 'leading'> {
  onClose(): void;
  /** False while another screen lies over it. */
  active: boolean;
  /** Takes all the height that it may, however little it holds. */
  tall?: boolean;
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Rises from the bottom on a phone, and is centred on a tablet. */
export function Sheet({
  onClose,
  active,
  tall,
  footer,
  children,
  trailing,
  ...titles
}: SheetProps): ReactElement {
  const { palette, lift } = useLook();
  const { isTablet } = useLayout();
  const { top, bottom } = useSafeAreaInsets();
  const still = useReducedMotion();
  const close = <RoundButton icon="close" label={commonText.close} onPress={onClose} />;

  const sheet = (
    <KeyboardAvoidingView
      behavior="padding"
      style={[flow.fill, { backgroundColor: palette.scrim }]}
    >
      <View style={[styles.stage, isTablet && styles.centred, { paddingTop: top + space.wide }]}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <Animated.View
          accessibilityViewIsModal
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            lift,
            tall && flow.fill,
            isTablet ? styles.floating : { paddingBottom: bottom },
            { backgroundColor: palette.card },
            !still && riseIn(0),
          ]}
        >
          <View style={styles.part}>
            <TitleBar
              {...titles}
              size="title"
              trailing={
                <>
                  {trailing}
                  {close}
                </>
              }
            />
          </View>
          {children}
          {footer && (
            <View style={[styles.part, styles.footer, { borderColor: palette.line }]}>
              {footer}
            </View>
          )}
        </Animated.View>
      </View>
    </KeyboardAvoidingView>
  );

  // A phone's navigator holds focus and handles Back. In a browser, Modal does both.
  if (Platform.OS !== 'web') return sheet;
  return (
    <Modal transparent visible={active} aria-label={titles.title} onRequestClose={onClose}>
      {sheet}
    </Modal>
  );
}

export const sheetBody = { padding: space.base, paddingTop: space.hair, gap: space.base };

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'flex-end' },
  centred: { justifyContent: 'center', alignItems: 'center', paddingBottom: space.wide },
  panel: { flexShrink: 1, borderTopLeftRadius: corner.card, borderTopRightRadius: corner.card },
  floating: { width: 560, maxHeight: 820, borderRadius: corner.card },
  part: { padding: space.base, gap: space.tight },
  footer: { borderTopWidth: 1 },
});
