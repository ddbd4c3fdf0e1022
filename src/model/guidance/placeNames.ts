/** What receivers and planners put before a point's number, and this app before its time. */
const COUNTER =
  /^(?:(?:way|route|track|via|shaping)? ?(?:point|pt|punkt)|wegpunkt|wpt?|rp?t|[rt]p|trk|poi|pos(?:ition)?|mark|no|nr|地点|ポイント|ウェイポイント|経由[地点]|通過点)?[\s.:#_-]*\d*(?::\d\d)?$/i;
/** `AM0004`, and a date or time such as `12-JUN-09 14:22`. */
const CODE = /^[a-z]{0,8}[\s._-]?0\d+$|^[a-z]{1,4}[._-]?\d{4,}$/i;
const STAMP =
  /^(?:[\d\s.,:/+()TZ-]|jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec|[ap]m)+$/i;
const NUMBERED = /^(.*?)\d+$/;
/** This many names that differ only in their number were numbered by a program. */
const SERIES = 6;

const isAutomatic = (name: string) =>
  COUNTER.test(name) ||
  CODE.test(name) ||
  (/\d/.test(name) && STAMP.test(name));

/** The places whose names are worth saying aloud. */
export const withRealNames = <Place extends {name: string}>(
  places: readonly Place[],
) => {
  const plain = places.map(({name}) => name.normalize('NFKC').trim());
  const series = new Map<string | undefined, Set<string>>();
  const stems = plain.map(name => {
    const stem = NUMBERED.exec(name)?.[1];
    series.set(stem, (series.get(stem) ?? new Set()).add(name));
    return stem;
  });
  return places.filter(
    (_, at) =>
      !isAutomatic(plain[at]) &&
      (stems[at] === undefined || series.get(stems[at])!.size < SERIES),
  );
};
