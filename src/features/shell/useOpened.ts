import { startTransition, useEffect, useState } from 'react';

/** False for a screen's first frame, so that what lies out of sight does not hold that frame up. */
export function useOpened(): boolean {
  const [opened, setOpened] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setOpened(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return opened;
}
