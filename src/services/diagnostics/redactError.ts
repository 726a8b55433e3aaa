const MAX_CAUSE_DEPTH = 3;
const MAX_FRAME_COUNT = 6;

/**
 * The only parts of a message that are kept. A message can quote user data anywhere: Drizzle
 * appends the SQL parameters, `fetch` the URL and the file system the path.
 */
const KNOWN_PHRASE_PATTERN = new RegExp(
  [
    'database disk image is malformed',
    'database is locked',
    'database or disk is full',
    'disk I/O error',
    'file is not a database',
    'no such (table|column|file)',
    '(CHECK|FOREIGN KEY|NOT NULL|UNIQUE) constraint failed',
    'no space left',
    'out ?of ?memory',
    'permission denied',
    'timed out',
    'HTTP status \\d{3}',
    'cannot read propert(y|ies)',
    'is not a function',
    'maximum (call stack size|update depth) exceeded',
  ].join('|'),
  'i',
);
const ERROR_NAME_PATTERN = /^[A-Za-z]*(Error|Exception)$/;
const ERROR_CODE_PATTERN = /^[A-Z_]+$/;
/** Captures the function name and the `line:column` of a frame, without its path. */
const FRAME_PATTERN = /^ +at (?:async |new )?([\w$.<>?]+) \(.*:(\d+:\d+)\)$/gm;

function findMatch(value: unknown, pattern: RegExp): string | undefined {
  return typeof value === 'string' ? pattern.exec(value)?.[0] : undefined;
}

function listFrames({ stack, message }: Partial<Error>): string[] {
  if (typeof stack !== 'string') return [];
  // A stack starts with the message, whose lines could look like frames.
  const frames = [...stack.replace(message ?? '', '').matchAll(FRAME_PATTERN)];
  return frames.slice(0, MAX_FRAME_COUNT).map(([, name, position]) => `  at ${name} (${position})`);
}

/** Returns lines with the type, code and stack of `error` and its causes, and no user data. */
export function redactError(error: unknown, depth = 0): string[] {
  const fields = Object(error) as Partial<Error> & { code?: unknown };
  const summary = [
    depth > 0 && 'caused by',
    findMatch(fields.name, ERROR_NAME_PATTERN) ?? typeof error,
    findMatch(fields.code, ERROR_CODE_PATTERN),
    findMatch(fields.message, KNOWN_PHRASE_PATTERN),
  ];
  const hasCause = fields.cause !== undefined && depth < MAX_CAUSE_DEPTH;
  return [
    summary.filter(Boolean).join(' '),
    ...listFrames(fields),
    ...(hasCause ? redactError(fields.cause, depth + 1) : []),
  ];
}
