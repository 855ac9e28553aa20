// Settles the words that stand for a reading beyond the sensor's range.
import { CLARITY_BEYOND_MGDL, LINGO_BEYOND_MGDL } from '../clinical';
import type { FileOrigin } from '../night/trace';
import type { Entry } from './rows';

const LOW =
  /^(?:low?|niedrig|tief|bas(?:se|so|sa)?|faible|baj[oa]|baix[oa]|laag|lågt?|lavt?|matala|niski|nízk[áý]|alacsony|düşük|низкий|低値?|낮음)$/i;
const HIGH =
  /^(?:hi(?:gh)?|hoch|haute?|élevée?|alt[oa]|hoog|högt?|høyt?|højt?|korkea|wysoki|vysok[áý]|magas|yüksek|высокий|高値?|높음)$/i;
const OUT_OF_RANGE = /^out\s+of\s+range$/i;
const NO_VALUE =
  /^(?:|n\/?a|nan|null|none|inf(?:inity)?|error|unknown|missing|#.*|[-–—?.]+|.*\d.*)$/i;

/** How near to a limit the neighbour must be for an unknown word to mean that limit. */
const NEAR_LIMIT_MGDL = 25;

function valueOfWord(
  { word, wordIsVouched }: Entry,
  neighbour: number,
  origin: FileOrigin,
): number {
  const { low, high } = origin === 'lingo' ? LINGO_BEYOND_MGDL : CLARITY_BEYOND_MGDL;
  if (LOW.test(word)) return low;
  if (HIGH.test(word)) return high;
  if (NO_VALUE.test(word) || Number.isNaN(neighbour)) return NaN;
  const limit = neighbour < (low + high) / 2 ? low : high;
  const isMeant =
    wordIsVouched || OUT_OF_RANGE.test(word) || Math.abs(neighbour - limit) <= NEAR_LIMIT_MGDL;
  return isMeant ? limit : NaN;
}

/** A word that says neither low nor high goes by the figure nearest to it in time. */
export function settleWords(entries: readonly Entry[], origin: FileOrigin): void {
  for (let index = 0; index < entries.length; index++) {
    if (!Number.isNaN(entries[index].mgdl)) continue;
    const runStart = index;
    while (index < entries.length && Number.isNaN(entries[index].mgdl)) index++;
    const [before, after] = [entries[runStart - 1], entries[index]];
    for (const entry of entries.slice(runStart, index)) {
      const distance = (other?: Entry): number =>
        Math.abs((other?.timestamp ?? Infinity) - entry.timestamp);
      const neighbour = distance(before) <= distance(after) ? before : after;
      entry.mgdl = valueOfWord(entry, neighbour?.mgdl ?? NaN, origin);
    }
  }
}
