import {createPacer, type Job} from '@/model/async/pacer';
import type {Archive} from '@/model/backup/archive';
import {linesOf} from '@/model/backup/archiveLines';
import type {BackupPorts} from '@/model/backup/types';
import type {Item} from '@/model/records/types';
import type {Palette} from '@/model/relief/types';

type Ports = Pick<BackupPorts, 'records' | 'newId' | 'nameCopy'>;
type Pace = ReturnType<typeof createPacer>;

/** Without the fields that say where it is filed. */
const contentOf = (item: Item) => {
  const {id, name, folderId, sort, isVisible, createdAt, ...content} = item;
  return content as Item;
};

const haveSameContent = async (a: Item, b: Item, pace: Pace) => {
  const [ours, theirs] = [a, b].map(item => [...linesOf(contentOf(item))]);
  if (ours.length !== theirs.length) return false;
  for (const [at, line] of ours.entries()) {
    if (JSON.stringify(line) !== JSON.stringify(theirs[at])) return false;
    await pace();
  }
  return true;
};

const coloursOf = ({stops, isBanded}: Palette) =>
  JSON.stringify([stops, isBanded]);

/** A track that was still being recorded must not start to record again. */
const closed = (item: Item): Item =>
  item.kind === 'track' ? {...item, state: 'done'} : item;

/**
 * What to add so that the device holds all that the archive does. Nothing on
 * the device is replaced: where the two differ, the archive's comes as a copy.
 */
export const planMerge = async (archive: Archive, ports: Ports, job?: Job) => {
  const {records, newId, nameCopy} = ports;
  const pace = createPacer(job);
  const summaries = await records.list();
  const heldPalettes = await records.palettes();
  const heldPhotos = await records.photos();
  const nameById = new Map(summaries.map(({id, name}) => [id, name]));
  const idsByName = new Map<string, string[]>();
  for (const {id, name} of summaries) {
    if (!idsByName.has(name)) idsByName.set(name, []);
    idsByName.get(name)?.push(id);
  }

  const isHeld = async (item: Item) => {
    // The device has the rest of a track that was archived in mid-walk.
    if (item.kind === 'track' && item.state !== 'done') return true;
    if (item.kind === 'folder') return true;
    const candidates = [
      ...(nameById.get(item.id) === item.name ? [item.id] : []),
      ...(idsByName.get(nameCopy(item.name)) ?? []),
    ];
    for (const id of candidates) {
      const held = await records.get(id);
      if (held && (await haveSameContent(held, item, pace))) return true;
    }
    return false;
  };

  const copyOf = <Entry extends Item | Palette>(entry: Entry): Entry => ({
    ...entry,
    id: newId(),
    name: nameCopy(entry.name),
  });

  const items: Item[] = [];
  for (const item of archive.items) {
    if (!nameById.has(item.id)) items.push(closed(item));
    else if (!(await isHeld(item))) items.push(copyOf(item));
    await pace();
  }

  const heldColours = new Set(heldPalettes.map(coloursOf));
  const palettes = archive.palettes.flatMap(palette => {
    if (!heldPalettes.some(({id}) => id === palette.id)) return [palette];
    return heldColours.has(coloursOf(palette)) ? [] : [copyOf(palette)];
  });

  const photoIds = new Set(heldPhotos.map(photo => photo.id));
  return {
    items,
    palettes,
    photos: archive.photos.filter(photo => !photoIds.has(photo.id)),
    heldPaths: new Set(heldPhotos.map(photo => photo.path)),
    isDeviceEmpty: summaries.length + heldPalettes.length === 0,
  };
};
