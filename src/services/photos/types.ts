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
  /** Whether the user has to pick the photos, so that `read` needs a press. */
  needsPicking: boolean;
  /** At least those taken between the two times. */
  read(span: {from: number; to: number}): Promise<LibraryPhotos>;
}
