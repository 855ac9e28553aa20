// The words on the widgets and the watch.
import type { NightDate } from '@/core/calendar/dates';
import { isAnalyzable, type NightAnalysis } from '@/core/night/night';
import { mayHideLow, readingsExpectedAt } from '@/core/night/observations';
import type { Period } from '@/core/trends/period';
import type { GlanceCard } from '@/services/glance/glance';
import { counted, coverage, NO_FIGURE, percent, sentences, type Format } from '../format';
import { commonText } from './common';
import { badgeOf, lowLines, lowSentences, nightName, resultSentence } from './nightStory';
import { trendsText } from './trends';

type Words = Omit<GlanceCard, 'tone' | 'symbol' | 'fraction' | 'url'>;

const NOTHING_YET: Words = {
  title: commonText.appName,
  low: '',
  headline: 'No nights yet',
  value: '',
  unit: '',
  detail: 'Open Dawnline to begin',
  spoken: 'No nights yet. Open Dawnline to begin.',
};

function detailOf(night: NightAnalysis, today: NightDate, format: Format): string {
  if (night.nightDate !== today) return 'Nothing newer yet';
  if (night.reason === 'waiting')
    return `Expected by ${format.time(readingsExpectedAt(night), night.zone)}`;
  if (mayHideLow(night)) return 'A low cannot be ruled out';
  return isAnalyzable(night)
    ? `${percent(night.tirPct)} in range`
    : `${coverage(night.coveragePct)} coverage`;
}

export function nightGlance(
  night: NightAnalysis | undefined,
  today: NightDate,
  format: Format,
): Words {
  if (!night) return NOTHING_YET;
  const title = nightName(night.nightDate, today, format);
  const detail = detailOf(night, today, format);
  // There is room for one line, so a finger-stick below the sensor's low takes its place.
  const meterIsLower = (night.lowFingerStick?.mgdl ?? Infinity) < (night.low?.mgdl ?? Infinity);
  return {
    title,
    low: lowLines(night, format).at(meterIsLower ? -1 : 0) ?? '',
    headline: badgeOf(night),
    value: isAnalyzable(night) ? format.signed(night.riseMgdl) : '',
    unit: isAnalyzable(night) ? format.unit : '',
    detail,
    spoken: sentences(
      `${title}.`,
      lowSentences(night, format),
      resultSentence(night, format),
      `${detail}.`,
    ),
  };
}

export function scoreGlance(week: Period): Words {
  const { dawnScorePct, counts, analyzable, lowNights } = week;
  const low = lowNights.length > 0 ? trendsText.score.lows(week) : '';
  return {
    title: trendsText.score.title,
    low,
    headline: '',
    value: dawnScorePct === null ? NO_FIGURE : percent(dawnScorePct),
    unit: '',
    detail:
      dawnScorePct === null
        ? 'No analyzable nights'
        : `${counts.dawn} of ${counted(analyzable.length, 'night')}`,
    spoken: sentences(low && `${low}.`, trendsText.score.label(week)),
  };
}
