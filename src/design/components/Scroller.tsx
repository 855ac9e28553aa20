import type { ReactElement, Ref } from 'react';
import { Platform, ScrollView, type ScrollViewProps } from 'react-native';

export function Scroller(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const inBrowser = Platform.OS === 'web';
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      // A desktop scroll bar would take width that the layout has counted on.
      showsVerticalScrollIndicator={!inBrowser}
      tabIndex={inBrowser ? 0 : undefined}
      {...props}
    />
  );
}
