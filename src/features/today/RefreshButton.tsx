import type { ReactElement } from 'react';
import { Button } from '@/design/components/Button';
import { catchUp } from '@/state/lifecycle';
import { useApp, useAppState } from '../shell/appContext';

/** Does what pulling down does, with no gesture. */
export function RefreshButton(props: { label: string; tone?: 'quiet' }): ReactElement {
  const app = useApp();
  const refreshing = useAppState((state) => state.refreshing);
  return <Button {...props} icon="retry" busy={refreshing} onPress={() => catchUp(app)} />;
}
