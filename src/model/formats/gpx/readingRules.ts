import type {Collector} from '@/model/formats/collector';
import {READINGS, type Reading, type Readings} from '@/model/formats/readings';
import {parseMeasure} from '@/model/formats/values';
import type {XmlRule, XmlRules} from '@/model/formats/xml/readXml';

/** What Garmin's older extensions, Cluetrust's and others call the readings. */
const OTHER_TAGS: Record<string, Reading['key']> = {
  Temperature: 'airC',
  temp: 'airC',
  Depth: 'depthM',
  heartrate: 'heartBpm',
  cadence: 'cadenceRpm',
  PowerInWatts: 'powerW',
  accuracy: 'accuracyM',
};

/**
 * Rules for the readings of the point being read, wherever in it they lie.
 * `other` takes any other element, and has it named as left out.
 */
export const readingRules = (current: () => Readings, collector: Collector) => {
  const rules: XmlRules = {};
  const tags = [
    ...READINGS.map(({tag, key}) => [tag, key] as const),
    ...Object.entries(OTHER_TAGS),
  ];
  for (const [tag, key] of tags) {
    rules[tag] = {
      text: text => {
        try {
          current()[key] = parseMeasure(text);
        } catch {
          // Another program's element of the same name must not cost the track.
          collector.leaveOut('values', tag);
        }
      },
    };
  }
  const other = (name: string): XmlRule => {
    let isGroup = false;
    return {
      other: inner => {
        isGroup = true;
        return rules[inner] ?? other(inner);
      },
      close: () => isGroup || collector.leaveOut('values', name),
    };
  };
  rules.TrackPointExtension = {children: rules, other};
  return {rules, other};
};
