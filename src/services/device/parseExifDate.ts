/** Parses an EXIF date, which is in local time. Returns null for a missing or blank one. */
export function parseExifDate(value: unknown): number | null {
  // Hermes parses the blank date 0000:00:00 as a valid one, so the pattern excludes its year.
  const match = /^([1-9]\d{3}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)$/.exec(String(value));
  if (!match) return null;
  const [, year, month, day, time] = match;
  // An ISO date and time without an offset is local.
  const timestamp = Date.parse(`${year}-${month}-${day}T${time}`);
  return Number.isNaN(timestamp) ? null : timestamp;
}
