export const FILE_LIMIT_MB = 50;

export type Refusal =
  | 'tooLarge'
  | 'empty'
  | 'notText'
  | 'unknownKind'
  | 'noUnit'
  | 'noDates'
  | 'brokenQuote'
  | 'mixedDates'
  | 'wrongUnit'
  | 'lostDecimals'
  | 'noReadings';

/** A row of the file, counted from 1, and the cell in question. It is shown, and never stored. */
export interface Example {
  row: number;
  text: string;
}

export class Refused extends Error {
  constructor(
    readonly refusal: Refusal,
    readonly example?: Example,
  ) {
    super(refusal);
  }
}

export type SkipReason = 'otherRow' | 'scan' | 'badDate' | 'badValue' | 'errorCode' | 'future';

export type Skipped = Partial<Record<SkipReason, { count: number; first: Example }>>;

export function noteSkip(skipped: Skipped, reason: SkipReason, row: number, text: string): void {
  (skipped[reason] ??= { count: 0, first: { row, text } }).count++;
}
