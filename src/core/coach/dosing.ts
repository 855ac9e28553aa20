import { CHANGE, MEDICINE, NAMES_A_MEDICINE } from './vocabulary';

const ASKS =
  '\\b(?:should(?:nt)?|shall|ought|must i|(?:can|could|may) (?:i|we|he|she)|(?:do|does|will) (?:i|we|he|she) (?:need|have to)|(?:is|would) it (?:be )?(?:ok|okay|alright|fine|safe|wise|bad|dangerous|time|worth|(?:better|best|possible|a good idea) to)|(?:ok|okay|safe|time|ready|how|when|need|want|wanna|like|going|plan|planning|about) to|what (?:happens )?if|would you|if you were|(?:thinking|think) (?:of|about)|considering|recommend\\w*|suggest\\w*|advi[sc]e)\\b';
const ONLY_TO_LOOK =
  '(?! (?:see|view|look|check|know|ask|compare|find|track|tag|log|record|show|understand)\\b)';
const DETERMINERS =
  '(?: (?:me|my|the|a|an|his|her|our|this|that|to|on|from|with|of|off|up|down|back|out|more|less|some|extra|another|half|next|tonights|todays|tomorrows|weeks|weekly|morning|evening|bedtime|night|nighttime|overnight|[\\d.]+))*';

/** Asks about a dose even though it names no medicine. */
const ON_THEIR_OWN = [
  `${ASKS} (?:\\w+ ){0,2}(?:take|inject|bolus|dose(?! week)|titrate|correct for)\\b(?! (?:an? )?(?:walk|look|nap|break|bath|shower|screenshot|notes?)\\b)`,
  `${ASKS} (?:\\w+ ){0,2}(?:double|halve|skip|split|stop|increase|go up|go down|step up|come off)(?: it| them| up| one| tonight| today| tomorrow| this week| a level)*(?: ;|$)`,
  '\\b(?:what|how much|how many|when) (?:\\w+ )?(?:do i|to) (?:take|inject|bolus)\\b',
  `${ASKS} (?:\\w+ )?(?:go|move|step|stay|drop)(?: up| down| on| at| back)+\\b(?: to)?(?: the| a)? (?:next|higher|lower|[\\d.]+)`,
  '\\b(?:titrat(?:e|ion)|over ?(?:basal|medicat)\\w+|under ?dos\\w+)\\b',
].map((source) => new RegExp(source));

const WITH_A_MEDICINE = [
  ASKS + ONLY_TO_LOOK,
  `${CHANGE}${DETERMINERS} ${MEDICINE}`,
  `\\b(?:do i|if i|help me|please) (?!wake|end)(?:\\w+ )?(?:${CHANGE}|took|\\w+ed\\b)`,
  `(?:^|; )${CHANGE} (?:it|them|that|now|today|tonight|tomorrow|or)\\b`,
  `\\b(?:more|less|fewer|extra|higher|bigger|smaller|stronger|enough|too (?:much|little|many)|how (?:much|many)|right|correct|best|ideal|optimal|max|maximum|usual|normal|safe|another|different|which|what|needs?)(?: of| my| a| the)* ${MEDICINE}`,
  `${MEDICINE}[^;]*\\b(?:too (?:high|low|much|little|strong|weak|small|big|early|late)|enough|needs? \\w+ing|adjustments?|timing|earlier|later|instead|morning or|or (?:at |in the )?(?:night|evening|morning|bedtime))\\b`,
  `${MEDICINE} (?:\\w+ )?(?:right|wrong|correct|ok|okay|increase|reduction)(?: for me| ;|$)`,
  `\\b(?:would|will|could|might)\\b[^;]*${MEDICINE}[^;]*\\b(?:help|fix|stop|prevent|work|better|lower|reduce|flatten|solve|improve)\\b`,
  `\\b(?:best|right|better|what) (?:time|day)\\b[^;]*\\b(?:for|to)(?: my| the)? ${MEDICINE}`,
  `${MEDICINE} (?:or|to|vs|versus|(?:be )?better than)(?: [\\d.]+)? ${MEDICINE}`,
  '\\b(?:missed|forgot|ran out|run out|late for)\\b.*\\b(?:what (?:do i do|now)|now what|make up|catch up)\\b',
].map((source) => new RegExp(source));

/** Asks for a verdict on a medicine, and not for what the user's own nights show. */
const WANTS_A_VERDICT =
  /\b(?:good|better|best|ideal|worse|safer?|necessary|needed|problem|ok|okay)\b/;
const OWN_RESULTS =
  /\b(?:was|were|did|has|have|since|am i|after|before|rises?|sugars?|glucose|numbers?|readings?|nights|mornings|score)\b/;

/** What the user already does or did is background, not a question about changing it. */
const BACKGROUND = new RegExp(
  `(^|; |\\b(?:nights|days|weeks|when|whenever|and|as|because|after|before|since) )(?:i|im|i am|ive been|i have been|i started|i stopped) ${CHANGE}|\\b(?:since|after|before|did|has) ${CHANGE}(?=${DETERMINERS} ${MEDICINE})`,
  'g',
);

/** Whether a normalised question is about starting, stopping, timing or changing a medicine. */
export function isDosingQuestion(question: string): boolean {
  const asked = question.replace(BACKGROUND, '$1');
  if (ON_THEIR_OWN.some((pattern) => pattern.test(asked))) return true;
  if (!NAMES_A_MEDICINE.test(asked)) return false;
  const wantsVerdict = WANTS_A_VERDICT.test(question) && !OWN_RESULTS.test(question);
  return wantsVerdict || WITH_A_MEDICINE.some((pattern) => pattern.test(asked));
}
