import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { daysEnding, phoneDate } from '@/core/calendar/dates';
import { DAWN_SCORE_DAYS, WAIT_FOR_READINGS } from '@/core/clinical';
import { reasonAt } from '@/core/night/classify';
import { isAnalyzable, type NightAnalysis } from '@/core/night/night';
import { periodOf, type Period } from '@/core/trends/period';
import { ICONS } from '@/design/icons';
import { lookOf } from '@/design/nightLook';
import { nightGlance, scoreGlance } from '@/i18n/catalogue/glance';
import type { Format } from '@/i18n/format';
import type { GlanceEntry, WidgetSnapshot } from '@/services/glance/glance';

const APP_URL = 'dawnline:///';
const TONES = { dawn: 'dawn', somogyi: 'low', none: 'plain', insufficient: 'plain' } as const;

function weekAt(nights: readonly NightAnalysis[], time: number): Period {
  return periodOf(nights, daysEnding(phoneDate(time), DAWN_SCORE_DAYS));
}

function entryAt(from: number, nights: readonly NightAnalysis[], format: Format): GlanceEntry {
  const latest = nights.at(-1);
  const night = latest && { ...latest, reason: reasonAt(latest, from) };
  const week = weekAt(nights, from);
  return {
    from,
    night: {
      ...nightGlance(night, phoneDate(from), format),
      tone: night ? TONES[night.classification] : 'plain',
      symbol: ICONS[night ? lookOf(night).icon : 'sleep'][0],
      fraction: 0,
      url: night ? `${APP_URL}night/${night.nightDate}` : APP_URL,
    },
    score: {
      ...scoreGlance(week),
      tone: 'dawn',
      symbol: ICONS.dawn[0],
      fraction: (week.dawnScorePct ?? 0) / 100,
      url: `${APP_URL}trends`,
    },
  };
}

/** Has an entry for each later moment at which the same nights would read differently. */
export function snapshotOf(
  shown: readonly NightAnalysis[],
  format: Format,
  now: number,
): WidgetSnapshot {
  // An afternoon's sleep is dated tomorrow, and must not pass for last night after midnight.
  const today = phoneDate(now);
  const nights = shown.filter(({ nightDate }) => nightDate <= today);
  const night = nights.at(-1);
  const week = weekAt(nights, now);
  const midnights = Array.from({ length: DAWN_SCORE_DAYS }, (_, day) =>
    addDays(startOfDay(now), day + 1).getTime(),
  );
  const waitEnds = night?.reason === 'waiting' ? [night.windowEnd + WAIT_FOR_READINGS] : [];
  const changes = night ? [...waitEnds, ...midnights].sort((a, b) => a - b) : [];
  return {
    nightDate: night?.nightDate ?? null,
    classification: night?.classification ?? null,
    riseMgdl: night && isAnalyzable(night) ? night.riseMgdl : null,
    dawnScorePct: week.dawnScorePct,
    analyzableNights7: week.analyzable.length,
    timeline: [
      { ...entryAt(now, nights, format), from: 0 },
      ...changes.map((time) => entryAt(time, nights, format)),
    ],
  };
}
