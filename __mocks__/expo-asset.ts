import {readFileSync} from 'node:fs';
import {basename} from 'node:path';

import {File, Paths} from 'expo-file-system';

export class Asset {
  /** Null until the file is copied out of the app's package. */
  localUri: string | null = null;
  uri = 'resource';
  downloaded = false;

  constructor(private path: unknown) {}

  static fromModule = (path: unknown) => new Asset(path);

  async downloadAsync() {
    // Jest's own transform leaves fonts and sounds with no path to read.
    const path = typeof this.path === 'string' ? this.path : '/dev/null';
    const copy = new File(Paths.cache, basename(path));
    copy.write(new Uint8Array(readFileSync(path)));
    this.localUri = copy.uri;
    this.downloaded = true;
    return this;
  }
}
