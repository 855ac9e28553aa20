import { getCalendars, getLocales } from 'expo-localization';
import type { Locale } from '../device';

export function phoneLocale(): Locale {
  const [{ languageTag, regionCode }] = getLocales();
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  return {
    languageTag,
    region: regionCode,
    uses24Hour: uses24hourClock ?? regionCode !== 'US',
    firstWeekday: (firstWeekday ?? 1) - 1,
  };
}
