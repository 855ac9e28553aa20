import type { NightDate } from '@/core/calendar/dates';
import { hoursFault, windowOfHours, type SleepHours } from '@/core/night/sleepWindow';
import { correctionKind } from '@/db/kinds';
import { put } from '@/db/recordKind';
import { withStorage, type App } from './app';

export type CorrectionFault = 'tooShort' | 'tooLong' | 'notOver' | 'notSaved';

/** Gives one night its own bed and wake times. Null undoes them. */
export async function correctNight(
  app: App,
  date: NightDate,
  hours: SleepHours | null,
): Promise<CorrectionFault | null> {
  const updatedAt = app.services.device.now();
  const record = app.store.getState().records.find((each) => each.date === date);
  if (hours && hoursFault(hours)) return hoursFault(hours);
  // A night that has not ended is not shown, so it could not be corrected back.
  if (hours && record && windowOfHours(record, hours, 'correction').end > updatedAt) {
    return 'notOver';
  }

  const saved = await withStorage(app, async () => {
    const correction = { hours, updatedAt };
    await app.db.commit([put(correctionKind, date, correction)]);
    app.store.update({ corrections: { ...app.store.getState().corrections, [date]: correction } });
  });
  return saved ? null : 'notSaved';
}
