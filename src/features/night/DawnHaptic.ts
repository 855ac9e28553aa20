import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import type { NightDate } from '@/core/calendar/dates';
import type { NightAnalysis } from '@/core/night/night';
import { useApp } from '../shell/appContext';

/** Plays the first time that a screen shows a night as a dawn pattern. */
export function DawnHaptic({ night }: { night: NightAnalysis }): null {
  const { haptics } = useApp().services;
  const inView = useIsFocused();
  const felt = useRef(new Set<NightDate>());
  const dawnDate = night.classification === 'dawn' ? night.nightDate : null;
  useEffect(() => {
    if (!inView || !dawnDate || felt.current.has(dawnDate)) return;
    felt.current.add(dawnDate);
    haptics.play('dawn');
  }, [haptics, inView, dawnDate]);
  return null;
}
