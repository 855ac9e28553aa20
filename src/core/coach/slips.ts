import { HARD_TO_SPELL, KNOWN_WORDS, LOOKALIKES, SHORTHAND } from './vocabulary';

const SHORTEST_MENDED = 4;
const LONG_WORD = 8;
const known = new Set(KNOWN_WORDS);

/** A slip is a letter added, lost, changed or swapped with the next. */
function withinSlips(a: string, b: string, slips: number): boolean {
  if (a === b) return true;
  if (slips === 0 || Math.abs(a.length - b.length) > slips) return false;
  let same = 0;
  while (a[same] === b[same]) same++;
  const [x, y] = [a.slice(same), b.slice(same)];
  const rest = (skipX: number, skipY: number): boolean =>
    withinSlips(x.slice(skipX), y.slice(skipY), slips - 1);
  return rest(1, 1) || rest(1, 0) || rest(0, 1) || (x[0] === y[1] && x[1] === y[0] && rest(2, 2));
}

const sortedLetters = (word: string): string => [...word].sort().join('');

/** The shorter the word, the likelier that one slip makes it another real word. */
function isSlipOf(typed: string, word: string): boolean {
  if (typed[0] !== word[0]) return false;
  if (HARD_TO_SPELL.has(word)) return withinSlips(typed, word, typed.length >= 7 ? 2 : 1);
  if (!withinSlips(typed, word, 1)) return false;
  const swapped = sortedLetters(typed) === sortedLetters(word);
  const isInflected = typed === `${word}s` || typed === `${word}d`;
  const lengthDiffers = typed.length !== word.length && Math.min(typed.length, word.length) >= 5;
  return !isInflected && (swapped || lengthDiffers || word.length >= LONG_WORD);
}

/** Mends typing slips, in normalised text, in the words that the coach listens for. */
export function mendSlips(words: string): string {
  return words.replace(/[a-z]+/g, (typed) => {
    if (SHORTHAND.has(typed)) return SHORTHAND.get(typed)!;
    if (typed.length < SHORTEST_MENDED || known.has(typed) || LOOKALIKES.has(typed)) return typed;
    const near = KNOWN_WORDS.filter((word) => isSlipOf(typed, word));
    return near.find((word) => withinSlips(typed, word, 1)) ?? near[0] ?? typed;
  });
}
