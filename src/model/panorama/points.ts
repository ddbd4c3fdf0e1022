import {createPacer} from '@/model/async/pacer';
import {centreOf} from '@/model/geo/bounds';
import {distanceM} from '@/model/geo/sphere';
import type {LatLon} from '@/model/geo/types';
import type {Peak} from '@/model/landmarks/peaks';
import {PANORAMA_REACH} from '@/model/panorama/horizon';
import type {RecordStore} from '@/model/records/RecordStore';
import type {ItemSummary} from '@/model/records/types';

const MOST_POINTS = 200;

/** The user's nearest named points that are shown on the map, as peaks. */
export const pointsAround = async (
  records: RecordStore,
  centre: LatLon,
  signal?: AbortSignal,
): Promise<Peak[]> => {
  const pace = createPacer({signal});
  const folders = await records.list({kinds: ['folder']});
  const folderById = new Map(folders.map(folder => [folder.id, folder]));
  const isShown = ({isVisible, folderId}: ItemSummary): boolean => {
    const folder = folderId === null ? undefined : folderById.get(folderId);
    return isVisible && (!folder || isShown(folder));
  };
  const near: {id: string; awayM: number}[] = [];
  for (const point of await records.list({kinds: ['point']})) {
    const {id, name, bounds} = point;
    if (!name || !isShown(point) || !bounds) continue;
    const awayM = distanceM(centre, centreOf(bounds));
    if (awayM <= PANORAMA_REACH.radiusM) near.push({id, awayM});
    await pace();
  }
  const ids = near
    .sort((a, b) => a.awayM - b.awayM)
    .slice(0, MOST_POINTS)
    .map(({id}) => id);
  const items = await Promise.all(ids.map(id => records.get(id)));
  return items.flatMap(item => {
    if (item?.kind !== 'point') return [];
    const {lat, lon, name, ele} = item;
    return {lat, lon, name: {en: name, ja: name}, eleM: ele};
  });
};
