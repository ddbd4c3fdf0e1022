import concurrently from 'concurrently';

import {copyVendorFiles, EXPO_ENV} from '@scripts/lib/expo';

const port = Number(process.env.PORT ?? 8081);
const backupPort = port + 1;

copyVendorFiles();
console.log(`Offline Terrain Map: http://localhost:${port}`);

concurrently(
  [
    {
      name: 'app',
      command: `expo start --port ${port}`,
      env: {
        ...EXPO_ENV,
        EXPO_PUBLIC_BACKUP_URL: `http://127.0.0.1:${backupPort}`,
      },
    },
    {name: 'backup', command: 'npm run -s server', env: {PORT: backupPort}},
  ],
  {killOthersOn: ['failure', 'success']},
).result.catch(() => (process.exitCode = 1));
