import {config} from '@/config';
import {createHttpServer} from '@/model/backup/httpServer';
import {createLocalBilling, NO_STORE} from '@/model/entitlement/billing';
import {startBackup} from '@/runtime/backup';
import {startEntitlement} from '@/runtime/entitlement';
import {showError} from '@/runtime/notices';
import {records, watchForEmptiedRecords} from '@/runtime/records';
import {startTransfer} from '@/runtime/transfer';
import {startWatch} from '@/runtime/watch';
import {openWatchLink} from '@/services/watchLink/openWatchLink';

/** Chooses billing and the backup server, and starts the trial clock, backup and the watch link. */
export const startServices = () => {
  startEntitlement(config.hasLocalBilling ? createLocalBilling() : NO_STORE);
  watchForEmptiedRecords().catch(showError);
  records.remeasureOldTracks().catch(showError);
  if (config.backupUrl) startBackup(createHttpServer(config.backupUrl));
  startTransfer();
  startWatch(openWatchLink());
};
