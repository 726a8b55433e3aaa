import { isValid, parse } from 'date-fns';

/** Parses an EXIF date, which is in local time. Returns null for a missing or blank one. */
export function parseExifDate(value: unknown): number | null {
  if (typeof value !== 'string') return null;
  const date = parse(value, 'yyyy:MM:dd HH:mm:ss', 0);
  return isValid(date) ? date.getTime() : null;
}
