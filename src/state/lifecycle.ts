import { MINUTE } from '@/core/calendar/durations';
import type { Unsubscribe } from '@/services/device/device';
import type { App } from './app';
import { refresh } from './refresh';

export function followScreen(app: App): Unsubscribe {
  void refresh(app);
  const timer = setInterval(() => app.store.update(), MINUTE);
  const stopListening = app.services.device.onForeground(() => void refresh(app));
  return () => {
    clearInterval(timer);
    stopListening();
  };
}
