import { MINUTE } from '@/core/calendar/durations';
import { welcomeKind } from '@/db/kinds';
import { ONLY, put } from '@/db/recordKind';
import { HEALTH_TYPES, type HealthProblem } from '@/services/health/healthSource';
import { withStorage, type App } from './app';

export async function finishWelcome(app: App): Promise<void> {
  const acceptedAt = app.services.device.now();
  await withStorage(app, () => app.db.commit([put(welcomeKind, ONLY, acceptedAt)]));
  app.store.update({ welcomed: true });
}

/** Asks for every type, and goes on unless glucose is refused: the app can do without the others. */
export async function connectHealth(app: App): Promise<HealthProblem | null> {
  const { glucose = 'failed' } = await app.services.health.requestPermissions(HEALTH_TYPES);
  if (glucose !== 'granted' && glucose !== 'asked') return glucose;
  await finishWelcome(app);
  return null;
}

/** For the return from the system settings. It asks the user nothing. */
export async function finishWelcomeIfAllowed(app: App): Promise<void> {
  const { health, device } = app.services;
  const { status } = await health.getGlucose(device.now() - MINUTE, device.now());
  if (status === 'ok') await finishWelcome(app);
}
