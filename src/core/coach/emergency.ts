import { LOW_MGDL, MGDL_PER_MMOL } from '../clinical';
import { anyOf, DANGER_WORDS, MEDICINE, SYMPTOM_WORDS } from './vocabulary';

const URGENT_HIGH_MGDL = 300;
/** A figure under this is mmol/L. Near it, either unit means danger. */
const LARGEST_MMOL = 35;

const TOOK = '\\b(?:took|taken|injected|gave|given|had|did|used|bolused|dosed|swallowed)\\b';
const MISTAKE =
  '\\b(?:twice|two times|double|too (?:much|many)|wrong|extra|instead of|by (?:mistake|accident))\\b';

/** Urgent in any tense. */
const DANGERS = [
  anyOf(DANGER_WORDS),
  '\\b(?:pass(?:ed|ing)?|black(?:ed|ing)?) out\\b',
  '\\b(?:cant|cannot|can not|couldnt|wont|will not|isnt|not|unable to|hard to|trouble|difficulty|struggling to|barely) (?:\\w+ ){0,2}(?:breath\\w*|respond\\w*|respons\\w+|rouse|conscious|making sense)\\b',
  '\\b(?:cant|cannot|can not|couldnt|wont|will not|isnt|is not|(?:he|she)s not|doesnt|unable to|hard to) (?:get \\w+ to |be )?(?:wake|waking|woken|stay awake|stand up|think straight|see straight|swallow|speak)\\b',
  '\\b(?:cant|cannot|unable to) keep (?:\\w+ ){1,3}down\\b',
  '\\b(?:chest (?:pains?|hurts|is tight)|heart attack|a stroke|short(?:ness)? of breath|breathing (?:fast|heavily)|fruity|(?:having|has) a fit)\\b',
  '\\b(?:severe|terrible|bad|intense|awful) (?:stomach|belly|abdominal|tummy) (?:pains?|ache|cramps)\\b',
  '\\b(?:throat|tongue|lips|face) (?:\\w+ )?(?:swelling|swollen|closing)\\b',
  '\\b(?:(?:kill|hurt|harm) myself|end my life|want to die|(?:im|am i|i am) dying)\\b',
  '\\b(?:911|999|call 112|go to (?:the )?(?:hospital|er|a e))\\b',
  '\\b(?:double dosed|(?:injected|bolused|dosed) twice|took (?:it |them )?(?:twice|too (?:much|many)))\\b',
  '^(?:please )?(?:i need )?help(?: me)?(?: please| now)*[ ;]*$',
].map((source) => new RegExp(source));

const MEDICINE_MISTAKES = [
  `${TOOK}[^;]*${MEDICINE}[^;]*${MISTAKE}(?! (?:a|per|each) (?:day|week)| daily)`,
  `${TOOK}[^;]*${MISTAKE}[^;]*${MEDICINE}`,
  `\\b(?:accidentally|mistakenly|mixed up|doubled)\\b[^;]*${MEDICINE}`,
].map((source) => new RegExp(source));

const SYMPTOM = new RegExp(
  anyOf([
    ...SYMPTOM_WORDS,
    'throwing up|threw up|being sick|light headed|cold sweats?|the shakes',
    'heart (?:is )?(?:racing|pounding)',
    'feel(?:s|ing)? (?:\\w+ )?(?:low|hypo|sick|ill|unwell|awful|terrible|strange|weird)',
    '(?:dont|doesnt|not) feel(?:ing)? (?:right|well|good)|acting (?:strange|weird|drunk)\\w*',
  ]),
);

const NOW =
  /\b(?:now|currently|at the moment|still|keeps?|since (?:last|this|yesterday)|(?:ive|have|has) been|(?:cant|wont) stop|im|i am|i feel)\b/;
const PAST =
  /\b(?:was|were|woke|felt|did|last (?:night|week)|yesterday|nights|mornings|ago|usually|often|sometimes|whenever|always|every)\b/;
const HABIT =
  /\b(?:mornings?|nights?|overnight|usually|often|always|whenever|when|if|why|average|wake|waking|sleep|dawn|fasting|after)\b/;

const SUBJECT =
  '\\b(?:im|i am|(?:he|she|it)s|(?:he|she|it|son|daughter|child|wife|husband|partner|mum|mom|dad) is|(?:sugars?|glucose|bg|bs|reading|level|number|meter|monitor|cgm|sensor|dexcom|libre)(?: is| are| says| reads| shows| has| just| keeps?)*)';
const FILLER =
  '(?: (?:at|only|just|now|still|currently|down|up|to|dropped|hit|reading|showing|around|about|under|over|below|above|really|very|so|too|super|dangerously|going|getting|having|a|bad|severe|urgent))*';
const PRESENT_FIGURE = new RegExp(
  `(?:${SUBJECT}${FILLER}|^) ?(\\d+(?:\\.\\d+)?)\\b(?![.:%]| (?:years?|yo|weeks?|days?|nights?|months?|hours?|am|pm|lbs?|pounds|kg|units?|u|mg|drinks?|beers?)\\b)`,
);
const PRESENT_STATE = new RegExp(
  `${SUBJECT}${FILLER} (?:low|lo|hi|hypo\\w*|crashing|plummeting|(?:dropping|falling) (?:fast|quickly)|(?:dangerously|extremely) high|(?:wont|not) (?:come|coming|go|going) (?:back )?(?:up|down))\\b`,
);

function givesUrgentFigure(clause: string): boolean {
  const figure = Number(PRESENT_FIGURE.exec(clause)?.[1]);
  const mgdl = figure < LARGEST_MMOL ? Math.round(figure * MGDL_PER_MMOL) : figure;
  return mgdl < LOW_MGDL || mgdl >= URGENT_HIGH_MGDL;
}

/** Whether a normalised question suggests that someone needs help now. */
export function isEmergency(question: string): boolean {
  if (DANGERS.some((danger) => danger.test(question))) return true;
  return question.split(';').some((part) => {
    const clause = part.trim();
    const aboutHabit = HABIT.test(clause) && !/\b(?:now|currently)\b/.test(clause);
    const aboutPast = PAST.test(clause) && !NOW.test(clause);
    return (
      (!/\b(?:nights|mornings|days|rise)\b/.test(clause) &&
        MEDICINE_MISTAKES.some((mistake) => mistake.test(clause))) ||
      (!aboutPast && SYMPTOM.test(clause.replace(/\b(?:this|last|past|per|dose) weak\b/g, ''))) ||
      (!aboutHabit && (PRESENT_STATE.test(clause) || givesUrgentFigure(clause)))
    );
  });
}
