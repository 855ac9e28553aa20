import { TIMED_OUT, within } from '@/core/async';
import { SECOND } from '@/core/calendar/durations';
import { choicesSchema, mergeChoices, type Choices, type SettingKey } from '@/core/settings';
import type { App } from './app';
import { adoptChoices } from './settings';

/** Nothing else ever reaches the key-value store. */
const SYNCED: SettingKey[] = [
  'riseThreshold',
  'hypoThreshold',
  'rangeLow',
  'rangeHigh',
  'sleepSource',
  'manualBed',
  'manualWake',
  'notificationsOn',
  'journalDefaultTags',
  'unit',
];

const TIME_LIMIT = 5 * SECOND;

function validChoice(key: SettingKey, text: string | undefined): Choices {
  try {
    return text === undefined ? {} : choicesSchema.parse({ [key]: JSON.parse(text) });
  } catch {
    return {};
  }
}

async function exchange(app: App): Promise<void> {
  const { settingsSync } = app.services;
  const remote = await settingsSync.read();
  const theirs: Choices = Object.assign({}, ...SYNCED.map((key) => validChoice(key, remote[key])));
  const ours = app.store.getState().choices;
  const merged = mergeChoices(ours, theirs);
  if (JSON.stringify(merged) !== JSON.stringify(ours)) await adoptChoices(app, merged);

  const newer = SYNCED.filter(
    (key) => (merged[key]?.updatedAt ?? 0) > (theirs[key]?.updatedAt ?? 0),
  );
  if (newer.length === 0) return;
  await settingsSync.write(
    Object.fromEntries(newer.map((key) => [key, JSON.stringify(merged[key])])),
  );
}

/** Takes the newer values from the store and gives it ours. Out of reach, local values stand. */
export function syncSettings(app: App): Promise<void> {
  return app.queues.sync(async () => {
    if (app.store.getState().phase !== 'open') return;
    const outcome = await within(TIME_LIMIT, exchange(app)).catch(() => TIMED_OUT);
    const syncReachable = outcome !== TIMED_OUT;
    if (syncReachable !== app.store.getState().syncReachable) app.store.update({ syncReachable });
  });
}
