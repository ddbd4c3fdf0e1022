/** An in-memory disk that keeps the rules of the library's native classes. */
const DOCUMENTS = 'file:///app/Documents';
const CACHES = 'file:///app/Library/Caches';
const CAPACITY_BYTES = 64e9;

type Part = string | {uri: string};
type CreateOptions = {
  intermediates?: boolean;
  overwrite?: boolean;
  idempotent?: boolean;
};

const withParents = (uri: string) =>
  uri
    .split('/')
    .map((_, end, names) => names.slice(0, end + 1).join('/'))
    .slice(3);

/** For tests: `files` is keyed by address, and `capacityBytes` fills the disk. */
export const fakeDisk = {
  files: new Map<string, Uint8Array>(),
  folders: new Set<string>(),
  capacityBytes: CAPACITY_BYTES,
  reset() {
    this.files.clear();
    this.folders = new Set([DOCUMENTS, CACHES].flatMap(withParents));
    this.capacityBytes = CAPACITY_BYTES;
  },
  /** Puts a file where another app, or a picker, would have left it. */
  put(uri: string, bytes: Uint8Array) {
    withParents(parentOf(uri)).forEach(folder => this.folders.add(folder));
    this.files.set(uri, bytes);
  },
};
fakeDisk.reset();

const join = (...parts: Part[]) =>
  parts
    .map(part => (typeof part === 'string' ? part : part.uri))
    .filter(Boolean)
    .reduce((uri, name) => `${bare(uri)}/${encodeURI(name)}`);
const bare = (uri: string) => uri.replace(/\/$/, '');
const parentOf = (uri: string) => uri.slice(0, uri.lastIndexOf('/'));

const demand = (holds: boolean, message: string) => {
  if (!holds) throw new Error(message);
};

const demandParent = (uri: string, {intermediates}: CreateOptions = {}) => {
  if (intermediates) {
    withParents(parentOf(uri)).forEach(folder => fakeDisk.folders.add(folder));
  }
  demand(fakeDisk.folders.has(parentOf(uri)), `No such folder for ${uri}`);
};

export class Directory {
  readonly uri: string;
  constructor(...parts: Part[]) {
    this.uri = `${bare(join(...parts))}/`;
  }
  get exists() {
    return fakeDisk.folders.has(bare(this.uri));
  }
  get name() {
    return decodeURI(bare(this.uri).split('/').at(-1)!);
  }
  list() {
    demand(this.exists, `No such folder: ${this.uri}`);
    const inside = (uris: Iterable<string>) =>
      [...uris].filter(uri => `${parentOf(uri)}/` === this.uri);
    return [
      ...inside(fakeDisk.folders).map(uri => new Directory(uri)),
      ...inside(fakeDisk.files.keys()).map(uri => new File(uri)),
    ];
  }
  create(options: CreateOptions = {}) {
    demand(!this.exists || !!options.idempotent, 'The folder already exists');
    demandParent(bare(this.uri), options);
    fakeDisk.folders.add(bare(this.uri));
  }
  delete() {
    demand(this.exists, 'Unable to delete: path does not exist');
    for (const entries of [fakeDisk.files, fakeDisk.folders]) {
      for (const uri of [...entries.keys()]) {
        if (`${uri}/`.startsWith(this.uri)) entries.delete(uri);
      }
    }
  }
}

export class File {
  uri: string;
  constructor(...parts: Part[]) {
    this.uri = join(...parts);
    demand(!this.uri.endsWith('/'), 'A file cannot have a directory path');
  }
  get exists() {
    return fakeDisk.files.has(this.uri);
  }
  get name() {
    return decodeURI(this.uri.slice(parentOf(this.uri).length + 1));
  }
  get size() {
    return fakeDisk.files.get(this.uri)?.length ?? 0;
  }
  create(options: CreateOptions = {}) {
    demand(!this.exists || !!options.overwrite, 'The file already exists');
    demandParent(this.uri, options);
    fakeDisk.files.set(this.uri, new Uint8Array());
  }
  write(content: string | Uint8Array, {append = false} = {}) {
    demandParent(this.uri);
    const bytes = new Uint8Array(Buffer.from(content));
    demand(bytes.length <= Paths.availableDiskSpace, 'No space left on device');
    const before = append && this.exists ? [this.bytesSync()] : [];
    const whole = new Uint8Array(Buffer.concat([...before, bytes]));
    fakeDisk.files.set(this.uri, whole);
  }
  /** Android gives no handle on another app's file. */
  open() {
    demand(this.exists && this.uri.startsWith('file:'), 'No file handle');
    const bytes = fakeDisk.files.get(this.uri)!;
    return {
      offset: 0,
      readBytes(length: number) {
        return bytes.slice(this.offset, (this.offset += length));
      },
      close() {},
    };
  }
  async copy(target: File) {
    demand(!target.exists, 'The destination already exists');
    target.write(this.bytesSync());
  }
  bytesSync() {
    demand(this.exists, `No such file: ${this.uri}`);
    return fakeDisk.files.get(this.uri)!.slice();
  }
  async bytes() {
    return this.bytesSync();
  }
  async text() {
    return Buffer.from(this.bytesSync()).toString();
  }
  delete() {
    demand(this.exists, 'Unable to delete: path does not exist');
    fakeDisk.files.delete(this.uri);
  }
  /** As in the library, the object follows the file to its new place. */
  moveSync(target: File, {overwrite = false} = {}) {
    demand(overwrite || !target.exists, 'The destination already exists');
    demandParent(target.uri);
    fakeDisk.files.set(target.uri, this.bytesSync());
    this.delete();
    this.uri = target.uri;
  }
}

export const FileMode = {ReadOnly: 'r'};

export const Paths = {
  join,
  document: new Directory(DOCUMENTS),
  cache: new Directory(CACHES),
  get availableDiskSpace() {
    let free = fakeDisk.capacityBytes;
    for (const bytes of fakeDisk.files.values()) free -= bytes.length;
    return free;
  },
  info: (uri: string) => {
    const isDirectory = fakeDisk.folders.has(bare(uri));
    const exists = isDirectory || fakeDisk.files.has(uri);
    return {exists, isDirectory: exists ? isDirectory : null};
  },
};
