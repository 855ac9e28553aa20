import { lowLimit } from '@/core/night/lows';
import { hasAnyLow } from '@/core/night/night';
import { lowAfterWaking, mayHideLow } from '@/core/night/observations';
import { steloCaution } from '../catalogue/nightStory';
import { counted, listed, sentences } from '../format';
import { aboutNight, during, thin, type Answer, type CoachContext } from './context';

const MOST_LOWS_TOLD = 4;

export function lowsOfPeriod({ trends: { period }, format, night }: CoachContext): Answer {
  const when = during(period, format);
  if (period.nights.length === 0) return thin(`There are no readings ${when}, so I can’t tell.`);

  const low = period.nights.filter(hasAnyLow);
  const depth = ({ low: sensor, lowFingerStick }: (typeof low)[number]): number =>
    Math.min(sensor?.mgdl ?? Infinity, lowFingerStick?.mgdl ?? Infinity);
  const told = [...low].sort((a, b) => depth(a) - depth(b)).slice(0, MOST_LOWS_TOLD);
  const lowLater = period.nights.filter((each) => lowAfterWaking(each, each.trace));
  const withReadings = `${counted(period.nights.length, 'night')} with readings ${when}`;
  const unseen = period.days - period.analyzable.length;
  const text = sentences(
    period.lowNights.length > 0 && `You went low on ${period.lowNights.length} of ${withReadings}.`,
    told.length < low.length && 'These were the lowest.',
    told.map((each) => `\n\n${aboutNight(each, format).text}`).join(''),
    period.lowNights.length === 0 &&
      `Your sensor read nothing under ${format.glucose(lowLimit(night.computedWith))} on the ${withReadings}.`,
    lowLater.length > 0 &&
      `There was a low soon after waking on ${listed(lowLater.map((each) => format.date(each.nightDate, 'short')))}.`,
    unseen > 0 && `${counted(unseen, 'night')} had too few readings to rule one out.`,
    period.nights.some(mayHideLow) && steloCaution(format),
  );
  return { text: text.trim(), nights: low.length > 0 ? low : period.nights };
}
