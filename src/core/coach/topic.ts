import type { BuiltInTag, Tag } from '../journal/journal';
import { normalize } from './normalize';
import { mendSlips } from './slips';
import { MEDICINE } from './vocabulary';

const TERMS = {
  somogyi: /somogyi|rebound/,
  score: /\bscore\b/,
  dawn: /\bdawn\b/,
  nadir: /\bnadir\b/,
  range: /\b(?:time in range|tir)\b/,
  coverage: /\b(?:coverage|insufficient|analy[sz]able)\b/,
  rise: /\b(?:rise|waking reading)\b/,
  low: /\b(?:hypo\w*|low)\b/,
  correlation: /\b(?:r|pearson|correlation|chance)\b/,
};
export type Term = keyof typeof TERMS;

const TAG_WORDS: Record<Exclude<BuiltInTag, 'injectionDay'>, RegExp> = {
  missedDose: new RegExp(`\\b(?:miss\\w*|forg[eo]t\\w*|skip\\w*)\\b.*${MEDICINE}`),
  doseChange: new RegExp(
    `dose change|\\b(?:changed|increased|reduced|new)\\b(?: my| the)? ${MEDICINE}`,
  ),
  treatedLow: /\btreat\w* (?:a |my |the )?(?:low|hypo)/,
  bedtimeSnack: /\bsnack\w*/,
  lateDinner: /\b(?:dinners?|supper|meals?|eat|eating|ate|food|carbs?|carbohydrates?)\b/,
  alcohol: /\b(?:alcohol|drinks?|drinking|drank|wine|beers?|booze)\b/,
  eveningExercise:
    /\b(?:exercis\w+|workouts?|work(?:ing|ed)? out|gym|training|running|walks?|walking|sports?)\b/,
  illness: /\b(?:illness|ill|sick\w*|a cold|flu|fever|infection)\b/,
  stress: /\b(?:stress\w*|anxi\w+)\b/,
};

const MOST = '(?:biggest|largest|highest|greatest|steepest|worst|most|max\\w*)';
const LEAST = '(?:smallest|lowest|least|flattest|steadiest|best|min\\w*)';
const RISE =
  '\\b(?:rises?|rising|rose|spikes?|spiking|climb\\w*|jump\\w*|increases?|(?:go|goes|going|went|creep\\w*) up)\\b';

/** The first that matches wins, so the narrow ones come first. */
const SUBJECTS = {
  tags: /\b(?:tags?|journal|triggers?|(?:what|whats) (?:is |most )?(?:affect\w*|influenc\w+|moves|drives|makes))\b/,
  doseWeek:
    /\b(?:dose week|injections?|shots?|jabs?|wears? off|wearing off|(?:after|before|since|between) (?:my |the )?(?:next |last )?doses?)\b/,
  why: /\b(?:label\w*|classif\w+|(?:why|how come)\b.*\b(?:dawn|somogyi|insufficient|pattern|result|called|marked|flagged|waiting|no data))\b/,
  sleep:
    /\b(?:(?:sleep\w*|slept) (?:less|more|longer|badly|poorly|well|in|affect|matter|length|duration|and|vs)|(?:less|more|short\w*|long\w*|poor|bad|of|much|enough|my|does|about|with|and) sleep\w*|how (?:long|much|many hours) .*(?:sleep|asleep)|short(?:er)? nights?)\b|^sleep\b/,
  weeks:
    /\b(?:compar\w+|vs|versus|than (?:last|before|usual)|week before|previous week|improv\w+|progress|trend\w*|changed|(?:getting|doing|gotten|got|any) (?:better|worse)|better or worse)\b/,
  riseStart: new RegExp(
    `(?:^when|; when|what time|what hour|how early)\\b.*(?:${RISE}|dawn|nadir|bottom)|${RISE} (?:\\w+ )?(?:start|begin)`,
  ),
  biggestRise: new RegExp(`\\b${MOST} (?:\\w+ )?${RISE}|${RISE} (?:the )?${MOST}\\b|\\bworst\\b`),
  smallestRise: new RegExp(
    `\\b${LEAST} (?:\\w+ )?${RISE}|${RISE} (?:the )?${LEAST}\\b|\\b(?:best|flattest|steadiest) night|night was (?:the |my )?best`,
  ),
  lowest: /\b(?:lowest|minimum|how low)\b/,
  highest: /\b(?:highest|maximum|max|peak\w*|how high)\b/,
  lows: /\b(?:lows?|hypos?|hypoglyc\w+|dips?|dipp\w+|crash\w*|(?:below|under) (?:range|\d+))\b/,
  range: /\b(?:range|tir|target)\b/,
  frequency:
    /\b(?:how (?:often|frequent\w*|common|many)|frequency|score|every (?:night|morning)|do i (?:have|get)\b.*\b(?:dawn|somogyi))\b/,
  mornings: new RegExp(`\\b(?:why|how come|caus\\w+|reason)\\b.*(?:\\bhigh\\w*|${RISE})`),
  waking:
    /\b(?:waking|wake|woke|fasting|mornings|morning (?:number|reading|glucose|sugar|level|average)s?|in the morning)\b/,
  averageRise:
    /\b(?:average|mean|typical\w*|usual\w*|overall|week|weeks|month|lately|recently|patterns)\b/,
  night: new RegExp(
    `${RISE}|\\b(?:happened|night|overnight|yesterday|this morning|summar\\w+|recap|nadir|coverage|dawn|somogyi|curve|graph|chart|(?:was|were|did|how|show|about)\\b.*\\b(?:glucose|sugars?|readings?|numbers)|how did i do|how am i doing|explain this)\\b`,
  ),
};
export type Subject = keyof typeof SUBJECTS;

export type Topic =
  { subject: Subject } | { subject: 'terms'; terms: Term[] } | { subject: 'tag'; tag: Tag };

const ASKS_MEANING =
  /\b(?:what(?:s| is| are| does| do| counts)|explain|define|definition|meaning|tell me about|difference between|how (?:is|do you) .*(?:calculate|work|measure))/;
const ABOUT_THE_USER = /\b(?:my|i|mine|last|average|lowest|highest|biggest|week)\b/;
const ABOUT_GLUCOSE = new RegExp(
  `${RISE}|\\b(?:glucose|sugars?|bg|readings?|numbers?|levels?|nights?|overnight|mornings?|weeks?|dawn|somogyi|patterns?|lows?|lowest|hypo\\w*|nadir|peak|in range|of range|tir|waking|wake|woke|fasting|sleep\\w*|slept|label\\w*|classif\\w+|insufficient|coverage|score|results?|data|tags?|journal|summar\\w+|curve|graph|chart|trends?|affect\\w*|effect|impact|matter|worse|better|improving|difference|(?:did|was|am|have) i|what happened|what about)\\b`,
);
const OTHER_BUSINESS =
  /\b(?:weather|poem|joke|story|song|recipe|movie|film|game|match|football|news|stocks?|price|sun|moon|translate|capital|restaurant|flight|earth|world|next week)\b|^(?:good (?:morning|night)|hello|hi|thanks?)[ ;]*$|\b(?:should|can) i (?:eat|drink)\b/;
const FEW_WORDS = 3;

function tagAskedAbout(question: string, tags: readonly Tag[]): Tag | undefined {
  const own = tags.find(
    ({ builtIn, label }) =>
      !builtIn && ` ${question} `.includes(` ${mendSlips(normalize(label))} `),
  );
  const [key] = Object.entries(TAG_WORDS).find(([, words]) => words.test(question)) ?? [];
  return own ?? tags.find((tag) => tag.key === key);
}

/** What a normalised question asks of the user's nights, or null when nothing fits. */
export function topicOf(question: string, tags: readonly Tag[]): Topic | null {
  const tag = tagAskedAbout(question, tags);
  if (tag && !tag.builtIn) return { subject: 'tag', tag };
  if (OTHER_BUSINESS.test(question)) return null;

  if (!tag && ASKS_MEANING.test(question) && !ABOUT_THE_USER.test(question)) {
    const terms = (Object.keys(TERMS) as Term[]).filter((term) => TERMS[term].test(question));
    const both = /\b(?:and|or|vs|versus)\b/.test(question);
    if (terms.length > 0) return { subject: 'terms', terms: terms.slice(0, both ? 2 : 1) };
  }

  const isShort = question.split(/[ ;]+/).filter(Boolean).length <= FEW_WORDS;
  if (!isShort && !ABOUT_GLUCOSE.test(question)) return null;
  if (tag) return { subject: 'tag', tag };
  const subject = (Object.keys(SUBJECTS) as Subject[]).find((each) =>
    SUBJECTS[each].test(question),
  );
  return subject ? { subject } : null;
}
