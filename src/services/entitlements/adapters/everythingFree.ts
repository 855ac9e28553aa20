import type { Entitlements } from '../entitlements';

/** Nothing is locked, and there is no product to buy. */
export const everythingFree: Entitlements = {
  isUnlocked: async () => true,
  purchase: async () => 'failure',
};
