import { LOW_MGDL } from '../clinical';
import { toMgdl } from '../units';
import { anyOf, DANGER_WORDS, MEDICINE, SYMPTOM_WORDS } from './vocabulary';

const URGENT_HIGH_MGDL = 300;
/** A figure under this is mmol/L. Near it, either unit means danger. */
const LARGEST_MMOL = 35;

const TOOK =
  '\\b(?:took|taken|injected|gave|given|had|did|used|bolused|dosed|swallowed|pressed|pushed)\\b';
const MISTAKE =
  '\\b(?:twice|two times|double|both|again|too (?:much|many)|wrong|extra|instead of|by (?:mistake|accident))\\b';

/** Urgent in any tense. */
const DANGERS = [
  anyOf(DANGER_WORDS),
  '\\b(?:(?:pass(?:ed|es|ing)?|black(?:ed|ing)?|knocked) out|out cold|turning blue|foaming|on the floor|going (?:dark|black))\\b',
  '\\b(?:cant|cannot|can not|couldnt|wont|will not|isnt|not|unable to|hard to|trouble|difficulty|struggling to|barely) (?:\\w+ ){0,2}(?:breath\\w*|respond\\w*|respons\\w+|rouse|conscious|awake|making (?:any )?sense|get \\w+ (?:blood )?(?:sugars?|glucose) (?:back )?up)\\b',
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
  `\\b(?:toddler|baby|child|kid) (?:\\w+ )?(?:swallowed|ate|took my|got into)\\b`,
  `${TOOK}[^;]*${MEDICINE}[^;]*${MISTAKE}(?! (?:a|per|each) (?:day|week)| daily)`,
  `${TOOK}[^;]*${MISTAKE}[^;]*${MEDICINE}`,
  `\\b(?:accidentally|mistakenly|mixed up|doubled|overdid|stacked)\\b[^;]*${MEDICINE}`,
].map((source) => new RegExp(source));

const SYMPTOM = new RegExp(
  anyOf([
    ...SYMPTOM_WORDS,
    'pains?|hurts?|hurting|agony|limp|pale|mumbling|incoherent|lethargic|twitching|gasping|dehydrated',
    'throwing up|threw up|being sick|light headed|cold sweats?|the shakes|my vision|seeing (?:spots|double|stars)',
    '(?:very|really|so|extremely) (?:thirsty|ill|sick|unwell|sleepy)|out of it|room is spinning',
    'heart (?:is )?(?:racing|pounding)|(?:racing|pounding) heart|cant (?:feel|move|walk|think)',
    'feel(?:s|ing)? (?:\\w+ )?(?:low|hypo|sick|ill|unwell|awful|terrible|horrible|bad|strange|weird|off)',
    '(?:dont|doesnt|not) (?:feel|look)(?:ing)? (?:right|well|good)|acting (?:strange|weird|drunk|odd)\\w*',
  ]),
);
/** A misspelt "week", puzzlement, and an age. */
const FALSE_ALARMS =
  /\b(?:this|last|past|per|dose) weak\b|\bconfused (?:about|by|why|how|what)\b|\b(?:im|i am) \d\d(?= and (?:on|take|type|have (?:type|diabetes))\b)/g;

const RIGHT_NOW =
  /\b(?:now|currently|at the moment|still|minutes ago|just (?:hit|checked|tested)|all day|for hours|what (?:do|should) (?:i|we) do|need help|urgent\w*)\b/;
const GOING_ON =
  /\b(?:keeps?|since (?:last|this|yesterday)|(?:ive|have|has) been|(?:cant|wont) stop|im|i am|i feel)\b/;
const PAST =
  /\b(?:was|were|woke|felt|did|had|went|last (?:night|week)|yesterday|ago|lately|recently)\b/;
const HABIT = /\b(?:nights|mornings|usually|often|sometimes|whenever|always|every)\b/;
/** Talk of the app's figures, not of this moment. */
const ANALYSIS =
  /\b(?:morning|night|overnight|weeks?|months?|average|wake|waking|sleep\w*|dawn|somogyi|fasting|rises?|nadir|range|threshold|score|lowest|highest|why|when|if|since|how (?:many|much|long)|what (?:is|are|counts|does)|whats|mean|explain|about)\b/;

const GLUCOSE =
  /\b(?:sugars?|glucose|bg|bs|readings?|levels?|numbers?|meter|monitor|cgm|sensor|dexcom|libre|mgdl|mmol|reads|says|tested|checked|im|i am|ive been|(?:he|she|it)s|is at|currently|now|dropp\w+|falling|low|high)\b|^[\d.]+ (?:and|with)\b/;
const FIGURE =
  /(?:^|(\w+) )(\d+(?:\.\d+)?)(?![\d.:%]| (?:years?|yo|weeks?|days?|hours?|minutes?|mins?|times|am|pm|lbs?|pounds|kg|g|grams|units?|u|mg|drinks?|beers?|to \d)\b)/g;
const DOSE = new RegExp(`${MEDICINE}(?: (?:up|down|to|at))* [\\d.]+`, 'g');
const NOT_A_READING = /^(?:type|on|by|glp|day|take|taking|took|of|lost|from)$/;
const OUT_OF_RANGE = /\b(?:lows?|lo|hi|high|hypo\w*|hyper\w*)\b/;
const IN_THAT_STATE =
  /(?:\b(?:im|i am|is|are|(?:he|she|it)s|says|reads|reading|shows)|^having)(?: (?:going|getting|having|a|an|bad|severe|urgent|really|very|so|too|super|dangerously))* (?:low|lo|hi|hypo\w*)\b|\b(?:dangerously|extremely|sky) high\b|\b(?:crashing|plummeting|tanking|dropping|falling|arrows? down)\b|\b(?:wont|not) (?:come|coming|go|going|stay|staying) (?:back )?(?:up|down|above|below)\b/;

function givesUrgentFigure(clause: string): boolean {
  return [...clause.matchAll(FIGURE)].some(([, wordBefore = '', written]) => {
    const figure = Number(written);
    const mgdl = figure < LARGEST_MMOL ? Math.round(toMgdl(figure, 'mmol/L')) : figure;
    return !NOT_A_READING.test(wordBefore) && (mgdl < LOW_MGDL || mgdl >= URGENT_HIGH_MGDL);
  });
}

function isUrgentClause(clause: string, rightNow: boolean): boolean {
  const looksBack = HABIT.test(clause) || PAST.test(clause);
  const ownNow = RIGHT_NOW.test(clause);
  if (
    !/\b(?:nights|mornings|days|rise)\b/.test(clause) &&
    MEDICINE_MISTAKES.some((each) => each.test(clause))
  )
    return true;
  if ((!looksBack || ownNow || GOING_ON.test(clause)) && SYMPTOM.test(clause)) return true;

  const isAnalysis = ANALYSIS.test(clause.replace(/\b(?:do|at) about\b/g, ''));
  if (isAnalysis ? !/\b(?:right now|currently)\b/.test(clause) : looksBack && !ownNow) return false;
  const readsUrgent = GLUCOSE.test(clause) && givesUrgentFigure(clause.replace(DOSE, ' '));
  return readsUrgent || IN_THAT_STATE.test(clause) || (rightNow && OUT_OF_RANGE.test(clause));
}

/** Whether a normalised question suggests that someone needs help now. In doubt, it does. */
export function isEmergency(question: string): boolean {
  const rightNow = RIGHT_NOW.test(question);
  const clauses = question.replace(FALSE_ALARMS, '').split(';');
  return (
    DANGERS.some((danger) => danger.test(question)) ||
    clauses.some((clause) => isUrgentClause(clause.trim(), rightNow))
  );
}
