import type { StorePurchase } from '@journal/core';

export interface StoreProduct {
  id: string;
  price: string;
  /** ISO 8601, such as `P1Y`. */
  period?: string;
}

export interface PurchaseResult {
  /** `owned` is Play's answer where the account bought it before. */
  status: 'sold' | 'owned' | 'pending' | 'cancelled' | 'refused';
  purchases: StorePurchase[];
}

/** What modules/store-billing offers. Each call rejects where the store gave no answer. */
export interface NativeStore {
  /** Empty where this device cannot buy. */
  products(oneTimeId: string, subscriptionId: string): Promise<StoreProduct[]>;
  /** Shows the store's sheet for a product that `products` has listed. */
  purchase(productId: string): Promise<PurchaseResult>;
  purchases(): Promise<StorePurchase[]>;
  acknowledge(token: string): Promise<void>;
  /** iOS only. It asks the user to sign in, and gives false if they cancel. */
  sync?(): Promise<boolean>;
  addListener(event: 'onChange', listener: () => void): { remove(): void };
}
