import {faultAt} from '@/model/formats/faults';
import {extensionOf} from '@/model/formats/names';
import type {Pace} from '@/model/formats/types';
import {readXml, type XmlRule} from '@/model/formats/xml';
import {readZip} from '@/model/formats/zip';

/** The points, lines and areas of a KMZ, which its import leaves out. */
export const countPlacemarks = async (kmz: Uint8Array, pace: Pace) => {
  let count = 0;
  const children: Record<string, XmlRule> = {Placemark: {open: () => count++}};
  children.kml = children.Document = children.Folder = {children};
  children.GroundOverlay = {};
  const isKml = (name: string) => extensionOf(name) === 'kml';
  for (const {name, bytes} of await readZip(kmz, pace, isKml)) {
    await readXml(bytes, children, pace).catch(error => {
      throw faultAt(error, {entry: name});
    });
  }
  return count;
};
