import { useEffect } from 'react';
import type { DateRange, NightDate } from '@/core/calendar/dates';
import type { NightAnalysis } from '@/core/night/night';
import { loadRange, unloadedIn } from '@/state/loading';
import { useApp, useAppState } from './appContext';

/** Loads the range's stored nights, and says whether they are all there. */
export function useLoaded({ from, to }: DateRange): boolean {
  const app = useApp();
  const loaded = useAppState((state) => unloadedIn(state, { from, to }).length === 0);
  useEffect(() => {
    if (!loaded) void loadRange(app, { from, to });
  }, [app, from, to, loaded]);
  return loaded;
}

export function useNight(date: NightDate): NightAnalysis | 'loading' | 'missing' {
  const loaded = useLoaded({ from: date, to: date });
  const night = useAppState((state) => state.nights.find((each) => each.nightDate === date));
  return night ?? (loaded ? 'missing' : 'loading');
}
