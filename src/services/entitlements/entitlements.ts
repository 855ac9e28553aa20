export type PurchaseOutcome = 'success' | 'cancel' | 'failure';

export interface Entitlements {
  isUnlocked(): Promise<boolean>;
  purchase(productId: string): Promise<PurchaseOutcome>;
}
