// Answers about what goes with the rise.
import { MIN_TAG_NIGHTS } from '@/core/clinical';
import type { Tag } from '@/core/journal/journal';
import { isClear } from '@/core/trends/statistics';
import { hasTag } from '@/core/trends/tagEffects';
import { trendsText } from '../catalogue/trends';
import { counted, sentences } from '../format';
import { during, thin, type Answer, type CoachContext } from './context';
import { average, howOften } from './periodAnswers';

const NO_CAUSE = 'This shows what went together, not a cause.';

export function tagLink(tag: Tag, { trends, journal, format }: CoachContext): Answer {
  const { period } = trends;
  const effect = trends.tagEffects.find((each) => each.tag.key === tag.key);
  if (!effect) {
    const tagged = period.analyzable.filter((night) => hasTag(journal, night, tag.key));
    return thin(
      `“${tag.label}” is on ${tagged.length} of ${counted(period.analyzable.length, 'analyzable night')} ${during(period, format)}. To compare, I need ${MIN_TAG_NIGHTS} nights with it and ${MIN_TAG_NIGHTS} without.`,
      tagged,
    );
  }
  const text = sentences(
    `On ${counted(effect.tagged.length, 'night')} tagged “${tag.label}” ${during(period, format)}, your average rise differed by ${format.change(effect.effectMgdl)} from the other ${effect.untaggedCount}.`,
    isClear(effect.p) ? 'That is a clear difference.' : 'That could be chance.',
    `There was a low on ${effect.tagged.filter((night) => night.low).length || 'none'} of those nights.`,
    NO_CAUSE,
  );
  return { text, nights: effect.tagged };
}

export function tagRanking({ trends: { tagEffects, period }, format }: CoachContext): Answer {
  if (tagEffects.length === 0) return thin(trendsText.tags.empty);
  const text = [
    `How your rise differed with each tag ${during(period, format)}:`,
    ...tagEffects.map((effect) => trendsText.tags.line(effect, format)),
    NO_CAUSE,
  ].join('\n');
  return { text, nights: tagEffects.flatMap((effect) => effect.tagged) };
}

export function sleepLink({ trends }: CoachContext): Answer {
  const { sentence, correlation } = trendsText.sleep;
  const link = trends.sleepLink;
  const text = sentences(
    sentence(trends),
    link && `Pearson ${correlation(link.r)}.`,
    link && NO_CAUSE,
  );
  return { text, nights: trends.sleepNights, thin: !link };
}

export function doseWeekLink({ trends: { doseWeek, period }, format }: CoachContext): Answer {
  if (doseWeek.length < 2) {
    return thin(
      'There are too few nights after a known injection day. You can set that day in Settings, or tag it in the journal.',
    );
  }
  const text = [
    `Your averages ${during(period, format)}, by days since the injection:`,
    ...doseWeek.map((day) => trendsText.dose.line(day, format)),
    'With so few nights a day, differences can be chance. They do not show what a medicine does.',
  ].join('\n');
  return { text, nights: doseWeek.flatMap((day) => day.nights) };
}

export function whyMornings(context: CoachContext): Answer {
  const often = howOften(context);
  if (often.thin) return often;
  const strongest = context.trends.tagEffects.find((effect) => effect.effectMgdl > 0);
  const text = [
    sentences('A curve cannot show the cause, but it shows the shape.', often.text),
    average('waking', context).text,
    ...(strongest ? [tagLink(strongest.tag, context).text] : []),
  ].join('\n\n');
  return { text, nights: often.nights };
}
