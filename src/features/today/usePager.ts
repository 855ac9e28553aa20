import { useEffect, useRef, useState } from 'react';
import type { NightDate } from '@/core/calendar/dates';
import type { NightAnalysis } from '@/core/night/night';
import { useApp } from '../shell/appContext';

export interface Pager {
  nights: NightAnalysis[];
  index: number;
  onTurn(index: number): void;
}

/** Starts on the newest night, and goes back there when a newer one comes. */
export function usePager(nights: NightAnalysis[]): Pager {
  const { haptics } = useApp().services;
  const [turned, setTurned] = useState<{ to: NightDate; newest?: NightDate }>();
  const newest = nights.at(-1)?.nightDate;
  const turnedTo = nights.findIndex(
    (night) => turned?.newest === newest && night.nightDate === turned?.to,
  );
  const index = turnedTo < 0 ? nights.length - 1 : turnedTo;

  // A swipe reports back when its animation ends, perhaps to an earlier render's function.
  const latestIndex = useRef(index);
  useEffect(() => {
    latestIndex.current = index;
  }, [index]);

  function onTurn(to: number): void {
    if (to !== latestIndex.current) haptics.play('pageTurn');
    setTurned({ to: nights[to].nightDate, newest });
  }

  return { nights, index, onTurn };
}
