import {createHash} from 'node:crypto';

/** An id lets its holder write, so storage knows a user by its hash. */
export const folderOf = (
  userId: string,
  part: 'archives' | 'photos' | 'photo-lists',
) =>
  `${createHash('sha256').update(userId.toLowerCase()).digest('hex')}/${part}`;
