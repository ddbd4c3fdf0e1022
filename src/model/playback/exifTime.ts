import {isValid} from 'date-fns/isValid';
import {parseISO} from 'date-fns/parseISO';

/** EXIF's date and offset as a time. With no offset, it is this device's. */
export const exifTime = (dateTime: unknown, offset: unknown) => {
  const parts = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)/.exec(`${dateTime}`);
  if (!parts) return undefined;
  const [, year, month, day, clock] = parts;
  const [zone = ''] = /^[+-]\d\d:\d\d/.exec(`${offset}`) ?? [];
  const date = parseISO(`${year}-${month}-${day}T${clock}${zone}`);
  return isValid(date) ? date.getTime() : undefined;
};
