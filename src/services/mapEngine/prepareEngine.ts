import {setAccessToken, setTelemetryEnabled} from '@rnmapbox/maps';

import {STAGED_FOLDER} from '@/model/staging/stagedSource';
import {openFileStore} from '@/services/files/openFileStore';
import {stageGlyphs} from '@/services/mapEngine/stageGlyphs';

export const stagingFiles = openFileStore('staging');

const prepare = async (token: string) => {
  await setAccessToken(token);
  setTelemetryEnabled(false);
  // Whatever an earlier run staged, a crash included, is of no further use.
  await stagingFiles.remove(STAGED_FOLDER);
  await stageGlyphs(stagingFiles);
  return (await stagingFiles.uri('')).replace(/\/$/, '');
};

let prepared: Promise<string> | undefined;

/** Gives the staging folder's `file://` address. */
export const prepareEngine = (token: string) =>
  (prepared ??= prepare(token).catch(error => {
    prepared = undefined;
    throw error;
  }));
