import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Sheet, type SheetProps } from '@/design/components/Sheet';
import { flow } from '@/design/layout';
import { ReferencesButton } from './HeaderButtons';
import { goBack } from './navigation';
import { useOpened } from './useOpened';

export function SheetRoute({
  children,
  ...props
}: Omit<SheetProps, 'active' | 'onClose'>): ReactElement {
  const active = useIsFocused();
  // A tall sheet's size does not depend on its content, so it can start to rise without it.
  const opened = useOpened();
  return (
    <Sheet active={active} onClose={goBack} trailing={<ReferencesButton />} {...props}>
      {opened || !props.tall ? children : <View style={flow.fill} />}
    </Sheet>
  );
}
