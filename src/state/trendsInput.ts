import type { NightDate } from '@/core/calendar/dates';
import { periodEnd } from '@/core/trends/period';
import { rangeForTrends, type TrendsInput } from '@/core/trends/trends';
import type { App } from './app';
import { loadRange } from './loading';
import type { AppState } from './store';

export function trendsInput({ nights, journal, tags, settings, today }: AppState): TrendsInput {
  return {
    nights,
    journal,
    tags,
    injectionDay: settings.injectionDay,
    end: periodEnd(nights, today),
  };
}

/** Throws rather than give figures that rest on only some of the stored nights. */
export async function loadTrendsInput(
  app: App,
  end: NightDate,
  weeks: number,
): Promise<TrendsInput> {
  if (!(await loadRange(app, rangeForTrends(end, weeks)))) throw new Error('Nights did not load');
  return { ...trendsInput(app.store.getState()), end };
}
