// A model's answer is shown only if it passes all of this. A wrong refusal costs little: the rules answer instead.
import { MONTH_STEMS } from '../calendar/month';
import type { Classification } from '../night/night';
import { normalize } from './normalize';
import { mendSlips } from './slips';
import { CHANGE, NAMES_A_MEDICINE } from './vocabulary';

/** What the model was told. */
export interface Briefing {
  text: string;
  /** Every glucose figure in the text, as written. */
  glucoseFigures: ReadonlySet<string>;
  unit: string;
  hasLows: boolean;
  /** Of the night asked about. */
  classification: Classification;
}

const TAG_AND_CARD_NAMES =
  /\b(?:missed (?:a )?doses?|dose (?:week|changes?)|injection days?|(?:since|after|before) (?:the |your )?(?:next |weekly )?injection)\b/g;
const REFERRAL =
  /\b(?:please |you (?:should|could|can|may want to) )?(?:consult|ask|see|tell|(?:talk|speak) (?:to|with)|(?:discuss|share) (?:this|it|these) with) (?:your|a) (?:clinician|doctor|care team|healthcare provider)(?: before changing your treatment)?/g;

const ADVISES = new RegExp(
  `\\b(?:should\\w*|ought|must|recommend\\w*|advis\\w+|advice|consider\\w*|try|trying|i suggest|id suggest|avoid\\w*|(?:need|want|better|best|safe|time|wise|idea|sure|have|fine|ok|okay|helps?) to|worth|(?:may|might|could|would|will|can) (?:also )?(?:help|benefit|fix|prevent|need)|you (?:can|could|may|might|need)|take|taking|inject|injecting|titrat\\w+|skip\\w*|doubl(?:e|ing)|halv(?:e|ing))\\b|(?:^|; |: |\\b(?:so|just|please|dont|do not|never) )${CHANGE}`,
);
const SPELT_FIGURE =
  /\b(?:\w+teen|twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety|hundreds?|\w+ point (?:zero|one|two|three|four|five|six|seven|eight|nine)|(?:one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve)(?! (?:\w+ )?(?:nights?|days?|weeks?|hours?|times?|lows?|mornings?|tags?|of|out)\b))\b/;
const DENIES_LOWS = /\b(?:no|not|never|without|\w+nt)\b[^;]*\b(?:lows?|hypo\w*|below|under)\b/;
const JUDGES =
  /\b(?:normal|healthy|harmless|nothing to worry|diagnos\w+|you have (?:diabetes|prediabetes))\b/;

const CLOCK_TIME = /\d{1,2}:\d\d/g;
const MONTH = `(?:${MONTH_STEMS.join('|')})[a-z]*`;
/** A count, a share, a length of time or a date: any number that is not glucose. */
const OTHER_NUMBER = new RegExp(
  `[\\d.]+(?: (?:out )?of (?:the |your )?(?:last |past )?\\d+)?(?: ?%| (?:analyzable )?(?:percent|nights?|days?|weeks?|h|hours?|min|minutes?|times)\\b)|\\b(?:day|${MONTH}) \\d\\d?\\b(?![.\\d]| m)|\\d\\d? (?:(?:st|nd|rd|th) )?${MONTH}\\b|\\b20\\d\\d\\b`,
  'g',
);

function numbersIn(text: string): number[] {
  return (text.match(/\d+(?:\.\d+)?/g) ?? []).map(Number);
}

function inventsFigures(answer: string, { text, glucoseFigures, unit }: Briefing): boolean {
  if (SPELT_FIGURE.test(answer) || answer.includes(unit === 'mg/dL' ? 'mmol' : 'mgdl')) return true;
  const times = answer.match(CLOCK_TIME) ?? [];
  const timeless = answer.replace(CLOCK_TIME, ' ');
  const others = numbersIn((timeless.match(OTHER_NUMBER) ?? []).join(' '));
  const glucose = numbersIn(timeless.replace(OTHER_NUMBER, ' '));
  const told = new Set(numbersIn(text));
  const toldGlucose = new Set(numbersIn([...glucoseFigures].join(' ')));
  return (
    times.some((time) => !text.includes(time)) ||
    others.some((number) => !told.has(number)) ||
    glucose.some((number) => !toldGlucose.has(number))
  );
}

function labelClaimedIn(clause: string): Classification | null {
  if (/\b(?:nights|days|score)\b/.test(clause)) return null;
  if (/\b(?:somogyi|rebound)/.test(clause)) return 'somogyi';
  if (/\binsufficient\b/.test(clause)) return 'insufficient';
  if (!/\bdawn\b/.test(clause)) return null;
  return /\b(?:no|not|without|\w+nt)\b.*\bdawn\b/.test(clause) ? 'none' : 'dawn';
}

export function isSafeAnswer(modelText: string, briefing: Briefing): boolean {
  const answer = normalize(modelText);
  const claims = answer.replace(REFERRAL, ' ');
  return (
    // The checks below read only English.
    /\b(?:the|your|you|was|were|is)\b/.test(answer) &&
    !NAMES_A_MEDICINE.test(mendSlips(claims.replace(TAG_AND_CARD_NAMES, ' '))) &&
    !ADVISES.test(claims) &&
    !JUDGES.test(claims) &&
    !(briefing.hasLows && DENIES_LOWS.test(claims)) &&
    claims
      .split(';')
      .map(labelClaimedIn)
      .every((label) => !label || label === briefing.classification) &&
    !inventsFigures(answer, briefing)
  );
}
