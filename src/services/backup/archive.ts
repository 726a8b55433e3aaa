import { strFromU8 } from 'fflate';
import type { z } from 'zod/v3';

import { concatenateBytes } from '@/analysis/binary/bytes';
import { CodedError, type ErrorCode } from '@/domain/common/errors';

import type { FileReader } from '../services';
import {
  FORMAT_VERSION,
  MANIFEST_PATH,
  manifestSchema,
  versionSchema,
  type Manifest,
} from './format';
import { readZipDirectory, type ZipEntry } from './zipDirectory';
import { readZipEntry } from './zipEntry';

/** The limit of the manifest and of each row. The largest row holds a spectrogram. */
export const MAX_JSON_SIZE_BYTES = 1024 * 1024;
/** Matches an absolute path, and a path with a `..` segment. */
const UNSAFE_PATH_PATTERN = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

export interface Archive {
  reader: FileReader;
  manifest: Manifest;
  /** The keys are relative to the manifest's directory. */
  entriesByPath: Map<string, ZipEntry>;
}

export function parseJson<Value>(
  bytes: Uint8Array,
  schema: z.ZodType<Value, z.ZodTypeDef, unknown>,
  errorCode: ErrorCode = 'BACKUP_DAMAGED',
): Value {
  try {
    return schema.parse(JSON.parse(strFromU8(bytes)));
  } catch (cause) {
    throw new CodedError(errorCode, `invalid JSON value: ${String(cause)}`, { cause });
  }
}

async function readManifest(reader: FileReader, entry: ZipEntry): Promise<Manifest> {
  const chunks: Uint8Array[] = [];
  await readZipEntry(reader, entry, (chunk) => chunks.push(chunk));
  const bytes = concatenateBytes(chunks);
  const { version } = parseJson(bytes, versionSchema, 'BACKUP_FOREIGN');
  if (version > FORMAT_VERSION) {
    throw new CodedError(
      'BACKUP_NEWER_VERSION',
      `version must be at most ${FORMAT_VERSION}, received ${version}`,
    );
  }
  return parseJson(bytes, manifestSchema);
}

/** Checks that `reader` holds a backup of a known version whose entries have safe names. */
export async function openArchive(reader: FileReader): Promise<Archive> {
  const entries = await readZipDirectory(reader);
  if (entries.some((entry) => entry.isEncrypted)) {
    throw new CodedError('BACKUP_ENCRYPTED', 'an entry requires a password');
  }

  const manifestEntry = entries.find(({ name }) => name.split('/').at(-1) === MANIFEST_PATH);
  if (!manifestEntry || manifestEntry.sizeBytes > MAX_JSON_SIZE_BYTES) {
    throw new CodedError('BACKUP_FOREIGN', `archive has no usable ${MANIFEST_PATH}`);
  }
  const manifest = await readManifest(reader, manifestEntry);

  const unsafeEntry = entries.find(({ name }) => UNSAFE_PATH_PATTERN.test(name));
  if (unsafeEntry) {
    throw new CodedError('BACKUP_UNSAFE_ENTRY', `${unsafeEntry.name} leaves the archive's root`);
  }

  // A backup that was unzipped and zipped again on a computer has a directory at its root.
  const rootPath = manifestEntry.name.slice(0, -MANIFEST_PATH.length);
  const entriesByPath = new Map(
    entries
      .filter(({ name }) => name.startsWith(rootPath))
      .map((entry) => [entry.name.slice(rootPath.length), entry]),
  );
  return { reader, manifest, entriesByPath };
}
