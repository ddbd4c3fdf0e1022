import type {TimedPhoto} from '@/model/playback/timeline';

export type PhotoSource = 'library' | 'camera';

/** Its `uri` lasts only for now; `read` gives the file to keep. */
export type PickedPhoto = TimedPhoto & {
  extension: string;
  read(): Promise<Uint8Array>;
};

export type LibraryPhotos = {
  /** `limited`: the user lets the app see only some photos. */
  access: 'all' | 'limited' | 'none';
  photos: TimedPhoto[];
};

export interface PhotoLibrary {
  /** At least those taken between the two times. Nothing in a browser, which has no library. */
  read(span: {from: number; to: number}): Promise<LibraryPhotos | undefined>;
}
