import { welcomeKind } from '@/db/kinds';
import { ONLY, put } from '@/db/recordKind';
import { HEALTH_TYPES, type HealthAccess } from '@/services/health/healthSource';
import { withStorage, type App } from './app';

/** Asks for every type, and gives the answer for glucose: the only one that the app must have. */
export async function requestHealthAccess(app: App): Promise<HealthAccess> {
  const access = await app.services.health.requestPermissions(HEALTH_TYPES);
  return access.glucose ?? 'failed';
}

export async function finishWelcome(app: App): Promise<void> {
  const acceptedAt = app.services.device.now();
  await withStorage(app, () => app.db.commit([put(welcomeKind, ONLY, acceptedAt)]));
  app.store.update({ welcomed: true });
}
