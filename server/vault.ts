import {Refusal} from '@server/errors';
import {folderOf} from '@server/folders';
import {generationsIn, nameOf, outdated} from '@server/generations';
import {checkPhotoList, dropUnnamedPhotos} from '@server/photoLists';
import type {Room} from '@server/room';
import type {Storage, Upload} from '@server/storage/types';

/** Each user's archives and photos, on any storage. */
export const createVault = (storage: Storage, room: Room) => {
  const busy = new Map<string, Promise<unknown>>();

  // Or uploads sent together would each find room for themselves alone.
  const inTurn = <Result>(userId: string, work: () => Promise<Result>) => {
    const user = userId.toLowerCase();
    const result = (busy.get(user) ?? Promise.resolve()).then(work, work);
    busy.set(user, result);
    return result.finally(() => busy.get(user) === result && busy.delete(user));
  };

  const generations = async (userId: string) =>
    generationsIn(await storage.list(folderOf(userId, 'archives')));

  return {
    newest: async (userId: string) => (await generations(userId)).at(0),

    openArchive: (userId: string, name: string) =>
      storage.open(`${folderOf(userId, 'archives')}/${name}`),

    /** `mayFollow` is asked about the newest generation, if there is one. */
    addArchive: (
      userId: string,
      upload: Upload,
      mayFollow: (newest: number | undefined) => boolean,
    ) =>
      inTurn(userId, async () => {
        const folder = folderOf(userId, 'archives');
        // Photos do not count here, since only newer archives can free their room.
        room.checkArchive(upload);
        // Another instance may take the next number first.
        for (let number = 0; ;) {
          const held = await generations(userId);
          const newest = held.at(0)?.number;
          if (!mayFollow(newest)) {
            throw new Refusal('changed', 'The server holds another archive');
          }
          number = Math.max(number, newest ?? 0) + 1;
          const name = nameOf(number);
          if (!(await storage.create(`${folder}/${name}`, upload))) continue;
          const added = {name, number, size: upload.size, storedAt: Date.now()};
          for (const old of outdated([added, ...held])) {
            await storage.remove(`${folder}/${old.name}`);
          }
          return number;
        }
      }),

    /** For the newest generation, if `isMeant` agrees. Drops unnamed photos. */
    putPhotoList: (
      userId: string,
      upload: Upload,
      isMeant: (newest: number) => boolean,
    ) =>
      inTurn(userId, async () => {
        await checkPhotoList(upload);
        const kept = await generations(userId);
        if (kept.length === 0 || !isMeant(kept[0].number)) {
          throw new Refusal('changed', 'The server holds another archive');
        }
        const lists = folderOf(userId, 'photo-lists');
        await storage.replace(`${lists}/${kept[0].name}`, upload);
        const photos = folderOf(userId, 'photos');
        await dropUnnamedPhotos(storage, {lists, photos}, kept);
        room.recount(userId);
      }),

    /** The newest archive goes last, so that a call cut short can be made again. */
    erase: (userId: string, isMeant: (newest: number) => boolean) =>
      inTurn(userId, async () => {
        const [newest] = await generations(userId);
        if (newest && !isMeant(newest.number)) {
          throw new Refusal('changed', 'The server holds another archive');
        }
        for (const part of ['photos', 'photo-lists', 'archives'] as const) {
          const folder = folderOf(userId, part);
          const names = (await storage.list(folder)).map(({name}) => name);
          for (const name of names.sort()) {
            await storage.remove(`${folder}/${name}`);
          }
        }
        room.recount(userId);
      }),

    openPhoto: (userId: string, remoteKey: string) =>
      storage.open(`${folderOf(userId, 'photos')}/${remoteKey}`),

    putPhoto: (userId: string, remoteKey: string, upload: Upload) =>
      inTurn(userId, async () => {
        const folder = folderOf(userId, 'photos');
        const [newest] = await generations(userId);
        await room.admit(userId, remoteKey, upload.size, newest?.size ?? 0);
        await storage.replace(`${folder}/${remoteKey}`, upload);
      }),
  };
};
