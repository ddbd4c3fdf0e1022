import {createService} from '@server/service';
import {readSettings} from '@server/settings';
import {createFolderStorage} from '@server/storage/folderStorage';

const main = async () => {
  const {host, port, folder, s3, ...settings} = readSettings(process.env);
  // The S3 library is slow to load.
  const storage = s3
    ? (await import('@server/storage/s3Storage')).createS3Storage(s3)
    : createFolderStorage(folder);
  const service = await createService({
    ...settings,
    storage,
    log: console.error,
  });
  console.log(`Backup service at ${await service.listen({host, port})}`);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void service.close());
  }
};

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
