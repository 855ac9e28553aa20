import type { Briefing } from '@/core/coach/modelGuard';
import { hasAnyLow, isAnalyzable, type NightAnalysis } from '@/core/night/night';
import { readingFigure, resultSentence } from '../catalogue/nightStory';
import { trendsText } from '../catalogue/trends';
import { duration, type Format } from '../format';
import { aboutNight, type CoachContext } from './context';
import { lowsOfPeriod } from './lowAnswers';
import { landmarkOfNight, whatHappened } from './nightAnswers';
import { average, howOften } from './periodAnswers';

/**
 * In bytes of UTF-8. At a cautious two bytes a token, this leaves over 1,000 of the model's 4,096
 * tokens for the instructions, the question and the answer.
 */
export const BRIEFING_LIMIT = 5600;
const MOST_TAGS = 6;

function bytesOf(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** The same format, noting each glucose figure that it writes. */
function noting(format: Format, figures: Set<string>): Format {
  const noted = (write: (mgdl: number) => string) => (mgdl: number) => {
    figures.add(format.figure(mgdl));
    return write(mgdl);
  };
  const { figure, glucose, signed, change } = format;
  return {
    ...format,
    figure: noted(figure),
    glucose: noted(glucose),
    signed: noted(signed),
    change: noted(change),
  };
}

function nightLine(night: NightAnalysis, { format, tagsOf }: CoachContext): string {
  const tags = tagsOf(night.nightDate);
  return aboutNight(
    night,
    format,
    resultSentence(night, format),
    isAnalyzable(night) && `Waking ${readingFigure(night, night.wakingMgdl, format)}.`,
    night.windowBasis !== 'usual' && `Sleep ${duration(night.sleepHours * 60)}.`,
    tags.length > 0 && `Tags: ${tags.join(', ')}.`,
  ).text;
}

/** A summary of nights and tags, with no readings and no notes. What matters least is cut first. */
export function briefingOf(given: CoachContext): Briefing {
  const { trends } = given;
  // Quoted, so that a tag's name stays a name.
  const tagsOf = (date: string): string[] =>
    given
      .tagsOf(date)
      .slice(0, MOST_TAGS)
      .map((label) => JSON.stringify(label));
  const writers: ((context: CoachContext) => string)[] = [
    (context) => `The night asked about, ${whatHappened(context).text}`,
    (context) => landmarkOfNight('peak', context).text,
    (context) => lowsOfPeriod(context).text,
    (context) => howOften(context).text,
    (context) => average('rise', context).text,
    (context) => average('waking', context).text,
    () => trendsText.sleep.sentence(trends),
    ...trends.tagEffects.slice(0, MOST_TAGS).map((effect) => ({ format }: CoachContext) => {
      const tag = { ...effect.tag, label: JSON.stringify(effect.tag.label) };
      return `Difference in rise with the tag ${trendsText.tags.line({ ...effect, tag }, format)}.`;
    }),
    ...trends.doseWeek.map(
      (day) =>
        ({ format }: CoachContext) =>
          `Dose week, ${trendsText.dose.line(day, format)}.`,
    ),
    ...[...trends.period.nights]
      .reverse()
      .map((night) => (context: CoachContext) => nightLine(night, context)),
  ];

  const lines: string[] = [];
  const glucoseFigures = new Set<string>();
  let room = BRIEFING_LIMIT;
  for (const write of writers) {
    const figures = new Set<string>();
    const line = write({ ...given, tagsOf, format: noting(given.format, figures) });
    room -= bytesOf(line) + 1;
    if (room < 0) break;
    lines.push(line);
    figures.forEach((figure) => glucoseFigures.add(figure));
  }
  const hasLows = [given.night, ...trends.period.nights].some(hasAnyLow);
  return {
    text: lines.join('\n'),
    glucoseFigures,
    unit: given.format.unit,
    hasLows,
    classification: given.night.classification,
  };
}
