import { VERY_LOW_MGDL } from '@/core/clinical';
import type { Term } from '@/core/coach/topic';
import { lowLimit } from '@/core/night/lows';
import { rangeOf, ruleSentence } from '../catalogue/nightStory';
import { dawnTopic, somogyiTopic } from '../catalogue/references';
import type { CoachContext } from './context';

export function define(term: Term, { night, format }: CoachContext): string {
  return {
    dawn: dawnTopic(format).summary,
    somogyi: somogyiTopic().summary,
    score:
      'The dawn score is the share of your analyzable nights in 7 days that had a dawn pattern.',
    nadir: 'The nadir is the lowest reading between bedtime and 30 minutes before you woke.',
    rise: 'The rise is your waking reading less the nadir. The waking reading is the one nearest to your wake time, within 15 minutes.',
    range: `Time in range is the share of a night’s readings within your range of ${rangeOf(night.computedWith, format)} ${format.unit}.`,
    coverage: `Coverage is the share of a night that has readings. ${ruleSentence({ ...night, classification: 'insufficient' }, format)}`,
    low: `A low is a reading under ${format.glucose(lowLimit(night.computedWith))}, and one under ${format.figure(VERY_LOW_MGDL)} is very low.`,
    correlation:
      'Pearson r runs from −1 to 1 and says how closely two figures move together; near 0 they hardly do. “Could be chance” means that unrelated figures would give such a result at least 1 time in 20.',
  }[term];
}
