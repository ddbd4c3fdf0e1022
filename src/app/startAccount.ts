import {config} from '@/config';
import {createLocalBilling, NO_STORE} from '@/model/entitlement/billing';
import {startEntitlement} from '@/runtime/entitlement';

/** Chooses billing and the backup server, and starts the trial clock, backup and the watch link. */
export const startAccount = () => {
  startEntitlement(config.hasLocalBilling ? createLocalBilling() : NO_STORE);
};
