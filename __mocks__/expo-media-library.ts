export const AssetField = {
  CREATION_TIME: 'creationTime',
  MEDIA_TYPE: 'mediaType',
} as const;
export const MediaType = {IMAGE: 'image', VIDEO: 'video'} as const;

type Metadata = {id: string; mediaType: string; creationTime: number | null};

/** For tests. With limited access, only the selected assets can be seen. */
export const fakeLibrary = {
  assets: [] as (Metadata & {isSelected?: boolean})[],
  answer: 'all' as 'all' | 'limited' | 'none',
};

let access: typeof fakeLibrary.answer = 'none';

export const requestPermissionsAsync = async (writeOnly = false) => {
  access = writeOnly ? 'none' : fakeLibrary.answer;
  return {granted: access !== 'none', accessPrivileges: access};
};

export class Query {
  private filters: ((asset: Metadata) => boolean)[] = [];

  eq(field: keyof Metadata, value: unknown) {
    this.filters.push(asset => asset[field] === value);
    return this;
  }
  gte(field: 'creationTime', value: number) {
    return this.compare(field, value, stored => stored >= value);
  }
  lte(field: 'creationTime', value: number) {
    return this.compare(field, value, stored => stored <= value);
  }
  async exeForMetadata(): Promise<Metadata[]> {
    if (access === 'none') throw new Error('Missing media library permission');
    return fakeLibrary.assets
      .filter(asset => access === 'all' || asset.isSelected)
      .filter(asset => this.filters.every(passes => passes(asset)));
  }

  private compare(
    field: 'creationTime',
    value: number,
    passes: (stored: number) => boolean,
  ) {
    if (!Number.isInteger(value)) throw new Error('Expected an integer');
    this.filters.push(asset => asset[field] !== null && passes(asset[field]));
    return this;
  }
}
