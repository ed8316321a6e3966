export type PlanId = 'monthly' | 'annual' | 'lifetime';
export type PackId = 'pack_600' | 'pack_1800' | 'pack_4500';
export type ProductId = PlanId | PackId;

export const PRODUCT_IDS: ProductId[] = [
  'monthly',
  'annual',
  'lifetime',
  'pack_600',
  'pack_1800',
  'pack_4500',
];

export function isPack(productId: ProductId): productId is PackId {
  return productId.startsWith('pack_');
}

export interface Product {
  id: ProductId;
  /** Price as the store formats it for the user's storefront. */
  displayPrice: string;
}

export interface StorePurchase {
  store: 'app_store' | 'google_play';
  productId: ProductId;
  /** App Store transaction id or Google Play purchase token. */
  receipt: string;
}

export type PurchaseResult =
  | { status: 'purchased'; purchase: StorePurchase }
  | { status: 'pending' }
  | { status: 'cancelled' };

/** Methods reject when the store fails or billing is unavailable. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  /** `userId` is attached to the transaction so that the server can check its owner. */
  purchase(productId: ProductId, userId: string): Promise<PurchaseResult>;
  restore(): Promise<StorePurchase[]>;
  /** Reports renewals and pending purchases that complete later. Returns the unsubscribe function. */
  onEntitlementChange(listener: (purchase: StorePurchase) => void): () => void;
  getUnfinishedPurchases(): Promise<StorePurchase[]>;
  /** Call only after the server has credited `purchase`. */
  finishPurchase(purchase: StorePurchase): Promise<void>;
  openSubscriptionManagement(): Promise<void>;
}
