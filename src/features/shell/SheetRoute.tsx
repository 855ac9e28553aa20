import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { Sheet, type SheetProps } from '@/design/components/Sheet';
import { ReferencesButton } from './HeaderButtons';
import { goBack } from './navigation';

export function SheetRoute(props: Omit<SheetProps, 'active' | 'onClose'>): ReactElement {
  const active = useIsFocused();
  return <Sheet active={active} onClose={goBack} trailing={<ReferencesButton />} {...props} />;
}
