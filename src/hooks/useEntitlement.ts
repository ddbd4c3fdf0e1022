import {useAppSelector} from '@/hooks/useStore';
import type {LockedFeature} from '@/model/entitlement/features';
import {gate} from '@/runtime/entitlement';
import {selectIsLocked} from '@/store/entitlementSlice';

export const useIsLocked = (feature: LockedFeature): boolean =>
  useAppSelector(state => selectIsLocked(state, feature));

/** The result runs `action`, or opens the Unlock sheet. */
export const useGate = () => gate;
