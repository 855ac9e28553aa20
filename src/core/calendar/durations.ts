export {
  millisecondsInDay as DAY,
  millisecondsInHour as HOUR,
  millisecondsInMinute as MINUTE,
  millisecondsInSecond as SECOND,
} from 'date-fns/constants';

/** Epoch milliseconds, both ends included. */
export interface TimeSpan {
  start: number;
  end: number;
}

export function lengthOf(span: TimeSpan): number {
  return span.end - span.start;
}

/** The shortest span that holds them all. */
export function spanAround(first: TimeSpan, others: readonly TimeSpan[]): TimeSpan {
  let { start, end } = first;
  for (const other of others) {
    start = Math.min(start, other.start);
    end = Math.max(end, other.end);
  }
  return { start, end };
}

export function comesWithin(a: TimeSpan, b: TimeSpan, distance: number): boolean {
  return a.start <= b.end + distance && a.end >= b.start - distance;
}
