import { choose, type Choices, type Settings } from '@/core/settings';
import { choicesKind } from '@/db/kinds';
import { ONLY, put } from '@/db/recordKind';
import { withStorage, type App } from './app';

/** Applies the choices at once, and goes back to the stored ones if they cannot be stored. */
export function adoptChoices(app: App, choices: Choices): Promise<boolean> {
  app.store.update({ choices });
  return withStorage(app, async () => {
    try {
      await app.db.commit([put(choicesKind, ONLY, choices)]);
    } catch (error) {
      app.store.update({ choices: (await app.db.readOne(choicesKind)) ?? {} });
      throw error;
    }
  });
}

/** Says whether the change was possible and stored. Every loaded night follows it at once. */
export async function changeSettings(app: App, change: Partial<Settings>): Promise<boolean> {
  const choices = choose(app.store.getState().choices, change, app.services.device.now());
  return choices !== null && adoptChoices(app, choices);
}
