import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { AppContext } from '@/features/shell/appContext';
import type { Services } from '@/services/services';
import type { TimePicker } from '@/services/timePicker/timePicker';
import { launchApp } from '@/state/lifecycle';
import { Routes } from './Routes';

/** Both entries call this: one with the real adapters, the other with stand-ins. */
export function startDawnline(services: Services, timePicker: TimePicker): void {
  const context = { app: launchApp(services), TimePicker: timePicker };
  registerRootComponent(function Root(): ReactElement {
    return (
      <AppContext value={context}>
        <Routes />
      </AppContext>
    );
  });
}
