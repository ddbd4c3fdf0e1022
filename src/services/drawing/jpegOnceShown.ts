import type {IdleQueue} from '@/model/async/idleQueue';
import type {Picture} from '@/model/pictures/types';

/** A phone's map reads files, so there the JPEG comes first. */
export const jpegOnceShown:
  ((picture: Picture, idle: IdleQueue) => Promise<Uint8Array>) | undefined =
  undefined;
