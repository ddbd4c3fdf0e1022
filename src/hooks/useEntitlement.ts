// SEAM(account)
import type {LockedFeature} from '@/model/entitlement/features';

export const useIsLocked = (_feature: LockedFeature): boolean => false;
/** The result runs `action`, or opens the Unlock sheet. */
export const useGate =
  () =>
  (_feature: LockedFeature, action: () => void): void =>
    action();
