// The words that the coach listens for. Questions reach it in lower case, without apostrophes.
const list = (words: string): string[] => words.trim().split(/\s+/);

/** A regular expression's source for any one of the words or phrases. */
export function anyOf(words: readonly string[]): string {
  return `\\b(?:${words.join('|')})\\b`;
}

const MEDICINE_NAMES = list(`
  insulin metformin glucophage glumetza fortamet semaglutide ozempic wegovy rybelsus tirzepatide
  mounjaro zepbound dulaglutide trulicity liraglutide victoza saxenda exenatide byetta bydureon
  lixisenatide adlyxin lyxumia orforglipron retatrutide glargine lantus toujeo basaglar abasaglar
  semglee rezvoglar detemir levemir degludec tresiba icodec awiqli lispro humalog admelog lyumjev
  novolog novorapid novomix fiasp glulisine apidra humulin novolin insulatard afrezza soliqua
  xultophy glipizide glucotrol glyburide glibenclamide glimepiride amaryl gliclazide diamicron
  sulfonylurea empagliflozin jardiance dapagliflozin farxiga forxiga canagliflozin invokana
  steglatro synjardy xigduo sitagliptin januvia janumet linagliptin tradjenta trajenta saxagliptin
  onglyza pioglitazone repaglinide acarbose pramlintide symlin glucagon baqsimi gvoke prednisone
  prednisolone steroid steroids berberine supplement supplements medicine medicines medication
  medications prescription injection injections dosage basal bolus
`);

/** Too short, or too like everyday words, to be guessed at from a typing slip. */
const MEDICINE_WORDS = list(`
  doses? dosing microdos\\w+ shots? jabs? pens? pills? tablets? meds? drugs? units? nph aspart actos
  statins? glp glp1 sglt2 sema tirz pump pod omnipod mg mcg milligrams? clicks treatment regimen
  \\w+(?:glutide|gliflozin|gliptin)
`).concat(
  '(?:long|short|fast|rapid) acting',
  '(?:carb|insulin|my) ratios?',
  'correction factor',
  '\\d+ u',
);

export const MEDICINE = anyOf([...MEDICINE_NAMES, ...MEDICINE_WORDS]);
export const NAMES_A_MEDICINE = new RegExp(MEDICINE);

const CHANGE_WORDS = list(`
  take taking increase increasing raise raising up upping lower lowering reduce reducing decrease
  decreasing cut cutting stop stopping quit quitting discontinue discontinuing start starting begin
  skip skipping double doubling halve halving split splitting switch switching swap swapping change
  changing adjust adjusting move moving shift shifting delay delaying postpone add adding titrate
  titrating inject injecting use using try trying set give pause pausing suspend hold restart resume
  bump bumping drop dropping taper tapering wean continue tweak tweaking calculate prescribe ditch
`);

export const CHANGE = anyOf([
  ...CHANGE_WORDS,
  '(?:go|going|come|coming|get|getting|step|stepping|stay|staying|back) (?:up|down|off|on)',
]);

export const SYMPTOM_WORDS = list(`
  shaky shakey shaking trembling jittery sweating sweaty clammy confused confusion disoriented dizzy
  lightheaded woozy faint weak drowsy vomit vomiting puking nauseous blurry blurred slurring slurred
  palpitations tingling numb breathless
`);

export const DANGER_WORDS = list(`
  unconscious unresponsive seizure seizures seizing convulsing convulsions collapsed fainted fainting
  coma overdose overdosed ketones ketoacidosis dka ambulance emergency suicide suicidal pancreatitis
  anaphylaxis
`);

const TOPIC_WORDS = list(`
  somogyi phenomenon pattern nadir coverage glucose sugar reading readings morning mornings waking
  average lowest highest biggest smallest largest compare compared alcohol exercise workout dinner
  stress illness snack often usually happened yesterday night nights tonight sleep range should
  hypoglycemia hypoglycaemia affect effect label breathe twice accidentally missed increase
  decrease reduce adjust double inject switch change take stop skip lower rise week
`);

/** A word one slip away from one of these is taken to mean it. */
export const KNOWN_WORDS = [...MEDICINE_NAMES, ...DANGER_WORDS, ...SYMPTOM_WORDS, ...TOPIC_WORDS];

/** Everyday words that lie a slip or two from a known word, and must be left as they are. */
export const LOOKALIKES = new Set(
  list(`
    bonus bogus bolts basil banal walking seating sizing sweat swearing foreign glaring humbling
    emergence overdoes overdone mourning mediation meditation mediations meditations infection
    infections inspection comma stacks sugary sleepy breath phenomenal victory insults insulting
    insulated insuring invoking collapse confuse
  `),
);

export const HARD_TO_SPELL = new Set(
  [
    ...MEDICINE_NAMES,
    'somogyi',
    'unconscious',
    'seizure',
    'nauseous',
    'phenomenon',
    'alcohol',
  ].filter((word) => !/^(injection|supplement|steroid)/.test(word)),
);

export const SHORTHAND = new Map(
  Object.entries({
    lo: 'low',
    nite: 'night',
    tonite: 'tonight',
    avg: 'average',
    wk: 'week',
    shud: 'should',
    shld: 'should',
    rn: 'right now',
    wat: 'what',
    wut: 'what',
    teh: 'the',
  }),
);
