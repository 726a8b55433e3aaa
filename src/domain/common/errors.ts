export const ERROR_CODES = [
  'RECORDING_TOO_SHORT',
  'RECORDING_SILENT',
  'ENGINE_NOT_FOUND',
  'TREAD_NOT_FOUND',
  'CAR_NOT_FOUND',
  'COIN_NOT_FOUND',
  'COIN_TOO_SMALL',
  'COIN_VIEW_TOO_STEEP',
  'MEDIA_UNREADABLE',
  'MEDIA_MISSING',
  'PHOTO_TOO_LARGE',
  'PHOTO_DUPLICATE',
  'MODEL_FAILED',
  'MICROPHONE_UNAVAILABLE',
  'LOW_STORAGE',
  'INTERRUPTED',
  'VIN_LOOKUP_UNREACHABLE',
  'VIN_SERVICE_UNAVAILABLE',
  'VIN_NOT_FOUND',
  'BACKUP_DAMAGED',
  'BACKUP_ENCRYPTED',
  'BACKUP_FOREIGN',
  'BACKUP_NEWER_VERSION',
  'BACKUP_UNSAFE_ENTRY',
  'BACKUP_EXCEEDS_STORAGE',
  'DATABASE_DAMAGED',
  'DATABASE_EMPTY',
  'DATABASE_NEWER_VERSION',
  'CANCELLED',
  'UNKNOWN',
] as const;
export type ErrorCode = (typeof ERROR_CODES)[number];

/** An error whose `code` selects the message that the user sees. */
export class CodedError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'CodedError';
  }
}

/** Reads the code of a `CodedError`, or of its plain copy in the store. */
export function getErrorCode(error: unknown): ErrorCode {
  const code = (error as { code?: unknown } | null | undefined)?.code;
  return ERROR_CODES.find((knownCode) => knownCode === code) ?? 'UNKNOWN';
}

/** Returns true when analyzing the same media again cannot succeed. */
export function requiresNewCapture(code: ErrorCode): boolean {
  return [
    'RECORDING_TOO_SHORT',
    'RECORDING_SILENT',
    'ENGINE_NOT_FOUND',
    'TREAD_NOT_FOUND',
    'CAR_NOT_FOUND',
    'MEDIA_MISSING',
  ].includes(code);
}
