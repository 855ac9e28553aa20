import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { AppContext } from '@/features/shell/appContext';
import type { Services } from '@/services/services';
import type { TimePicker } from '@/services/timePicker/timePicker';
import { createApp } from '@/state/app';
import { openApp } from '@/state/loading';
import { Routes } from './Routes';

/** Both entries call this: one with the real adapters, the other with stand-ins. */
export function startDawnline(services: Services, timePicker: TimePicker): void {
  const app = createApp(services);
  void openApp(app);
  const context = { app, TimePicker: timePicker };
  registerRootComponent(function Root(): ReactElement {
    return (
      <AppContext value={context}>
        <Routes />
      </AppContext>
    );
  });
}
