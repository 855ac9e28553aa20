import { router, useLocalSearchParams } from 'expo-router';
import { isNightDate, type NightDate } from '@/core/calendar/dates';
import { useAppState } from './appContext';

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function openForNight(
  screen: 'night' | 'hours' | 'journal' | 'coach',
  date: NightDate,
): void {
  router.navigate(`/${screen}/${date}`);
}

/** The night in the address. Anything that is not a date stands for last night. */
export function useRouteDate(): NightDate {
  const { date = '' } = useLocalSearchParams<{ date?: string }>();
  const today = useAppState((state) => state.today);
  return isNightDate(date) ? date : today;
}
