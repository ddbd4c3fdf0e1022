// SEAM(tiles)
import type {FileArea, FileStore} from '@/services/files/types';

export const openFileStore = (_: FileArea): FileStore => ({
  read: () => Promise.reject(new Error('not built')),
  write: () => Promise.reject(new Error('not built')),
  remove: () => Promise.reject(new Error('not built')),
  uri: () => Promise.reject(new Error('not built')),
});
