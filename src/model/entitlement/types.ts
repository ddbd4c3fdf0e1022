/** The keychain or keystore. A read that fails rejects; it is never `undefined`. */
export interface SecureStore {
  get(key: string): Promise<string | undefined>;
  set(key: string, value: string): Promise<void>;
}

export type Product = {
  /** As the store words it, with its currency. */
  price: string;
  /** No money changes hands. */
  isTest: boolean;
};

export type BillingRefusal =
  'cancelled' | 'failed' | 'offline' | 'unavailable' | 'not_bought';

export type BillingResult =
  {unlocked: true; receipt: string} | {unlocked: false; reason: BillingRefusal};

/** The app store's one-time unlock. */
export interface Billing {
  /** Undefined where the store has nothing to sell. */
  getProduct(): Promise<Product | undefined>;
  purchase(): Promise<BillingResult>;
  restore(): Promise<BillingResult>;
}

export type Access =
  /** The secure store has not been read, and nothing is locked. */
  | {kind: 'unknown'}
  | {kind: 'trial'; hoursLeft: number}
  | {kind: 'expired'}
  | {kind: 'unlocked'};
