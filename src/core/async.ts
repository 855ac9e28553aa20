export type Queue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time, in order. A failed task does not stop the next. */
export function createQueue(): Queue {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
}

/** A queue for one task that many callers ask for: those who are waiting share the next run. */
export function createSharedQueue(): Queue {
  const queue = createQueue();
  let waiting: Promise<unknown> | null = null;
  return <Result>(task: () => Promise<Result>) => {
    waiting ??= queue(() => {
      waiting = null;
      return task();
    });
    return waiting as Promise<Result>;
  };
}

export const TIMED_OUT = Symbol('timed out');

/** Stops waiting after the limit. The work itself goes on. */
export async function within<Result>(
  limit: number,
  work: Promise<Result>,
): Promise<Result | typeof TIMED_OUT> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const deadline = new Promise<typeof TIMED_OUT>((resolve) => {
    timer = setTimeout(() => resolve(TIMED_OUT), limit);
  });
  try {
    return await Promise.race([work, deadline]);
  } finally {
    clearTimeout(timer);
  }
}

/** Lets touches and drawing through between two slices of long work. */
export function breathe(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
