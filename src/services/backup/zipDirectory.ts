/*
 * fflate reads a central directory only from an archive in memory. Its streaming reader verifies no
 * CRC, and ends an entry at any bytes that resemble a signature. Offsets follow PKWARE's APPNOTE.
 */
import { strFromU8 } from 'fflate';

import { CodedError } from '@/domain/common/errors';

import type { FileReader } from '../services';
import { yieldAfterTimeSlice } from '../storage/timeSlice';

const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const CENTRAL_HEADER = { signature: 0x02014b50, length: 46 };
const END_RECORD = { signature: 0x06054b50, length: 22 };
const ZIP64_END_RECORD = { signature: 0x06064b50, length: 56 };
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 };

const MAX_COMMENT_LENGTH = 0xffff;
/** A 32-bit field with this value has its 64-bit value in a ZIP64 record. */
const ZIP64_MARKER = 0xffffffff;
const ZIP64_FIELD_ID = 1;

export interface ZipEntry {
  name: string;
  isCompressed: boolean;
  crc: number;
  sizeBytes: number;
  compressedSizeBytes: number;
  contentOffset: number;
}

/** Reads `length` bytes as little-endian fields. Reading past their end throws a `RangeError`. */
async function readFields(reader: FileReader, offset: number, length: number) {
  const bytes = await reader.read(offset, length);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const getUint16 = (index: number) => view.getUint16(index, true);
  const getUint32 = (index: number) => view.getUint32(index, true);
  const getUint64 = (index: number) => getUint32(index) + getUint32(index + 4) * 2 ** 32;
  return { bytes, getUint16, getUint32, getUint64 };
}

type Fields = Awaited<ReturnType<typeof readFields>>;

async function readRecord(reader: FileReader, offset: number, layout: typeof LOCAL_HEADER) {
  const record = await readFields(reader, offset, layout.length);
  if (record.bytes.length < layout.length || record.getUint32(0) !== layout.signature) {
    throw new CodedError('BACKUP_DAMAGED', `no ZIP record at offset ${offset}`);
  }
  return record;
}

async function findEndRecordOffset(reader: FileReader): Promise<number> {
  const tailOffset = Math.max(0, reader.sizeBytes - END_RECORD.length - MAX_COMMENT_LENGTH);
  const tail = await readFields(reader, tailOffset, reader.sizeBytes - tailOffset);
  for (let index = tail.bytes.length - END_RECORD.length; index >= 0; index--) {
    if (tail.getUint32(index) === END_RECORD.signature) return tailOffset + index;
  }
  const isTruncated = 'PK'.startsWith(strFromU8(await reader.read(0, 2), true));
  throw new CodedError(isTruncated ? 'BACKUP_DAMAGED' : 'BACKUP_FOREIGN', 'no ZIP end record');
}

async function locateDirectory(reader: FileReader) {
  const endOffset = await findEndRecordOffset(reader);
  const locatorOffset = Math.max(0, endOffset - ZIP64_LOCATOR.length);
  const locator = await readFields(reader, locatorOffset, ZIP64_LOCATOR.length);
  if (locator.getUint32(0) === ZIP64_LOCATOR.signature) {
    const zip64EndOffset = locator.getUint64(8);
    const zip64End = await readRecord(reader, zip64EndOffset, ZIP64_END_RECORD);
    return { startOffset: zip64End.getUint64(48), endOffset: zip64EndOffset };
  }
  const end = await readRecord(reader, endOffset, END_RECORD);
  return { startOffset: end.getUint32(16), endOffset };
}

/** Reads one character per byte. Every name that the app writes is ASCII. */
async function readName(reader: FileReader, offset: number, length: number): Promise<string> {
  return strFromU8(await reader.read(offset, length), true);
}

/** No CRC covers a name, and a corrupt one would pass for a file that was missing at export. */
async function findContentOffset(reader: FileReader, headerOffset: number, expectedName: string) {
  const { getUint16 } = await readRecord(reader, headerOffset, LOCAL_HEADER);
  const [nameLength, extraLength] = [26, 28].map(getUint16);
  const nameOffset = headerOffset + LOCAL_HEADER.length;
  if ((await readName(reader, nameOffset, nameLength)) !== expectedName) {
    throw new CodedError('BACKUP_DAMAGED', `the local header of ${expectedName} has another name`);
  }
  return nameOffset + nameLength + extraLength;
}

/** Returns the values of the ZIP64 field among `extraFields`, or none when it is absent. */
function getZip64Values({ bytes, getUint16, getUint64 }: Fields): number[] {
  for (let offset = 4; offset <= bytes.length; offset += 4 + getUint16(offset - 2)) {
    if (getUint16(offset - 4) !== ZIP64_FIELD_ID) continue;
    const length = Math.floor(Math.min(getUint16(offset - 2), bytes.length - offset) / 8);
    return Array.from({ length }, (_, index) => getUint64(offset + 8 * index));
  }
  return [];
}

async function readCentralHeader(reader: FileReader, offset: number) {
  const { getUint16, getUint32 } = await readRecord(reader, offset, CENTRAL_HEADER);
  const [nameLength, extraLength, commentLength] = [28, 30, 32].map(getUint16);
  const nameOffset = offset + CENTRAL_HEADER.length;
  const name = await readName(reader, nameOffset, nameLength);
  const zip64Values = getZip64Values(
    await readFields(reader, nameOffset + nameLength, extraLength),
  );
  const [sizeBytes, compressedSizeBytes, headerOffset] = [24, 20, 42]
    .map(getUint32)
    .map((value) => (value === ZIP64_MARKER ? (zip64Values.shift() ?? value) : value));

  const entry: ZipEntry = {
    // Windows PowerShell separates directories with backslashes.
    name: name.replace(/\\/g, '/'),
    isCompressed: getUint16(10) !== 0,
    crc: getUint32(16),
    sizeBytes,
    compressedSizeBytes,
    contentOffset: await findContentOffset(reader, headerOffset, name),
  };
  return { entry, nextOffset: nameOffset + nameLength + extraLength + commentLength };
}

/** Rejects with `BACKUP_FOREIGN` when the file is not a ZIP file, or with `BACKUP_DAMAGED`. */
export async function readZipDirectory(reader: FileReader): Promise<ZipEntry[]> {
  const { startOffset, endOffset } = await locateDirectory(reader);
  const entries: ZipEntry[] = [];
  let offset = startOffset;
  // A corrupt length skips `endOffset`, and then the next header fails its signature check.
  while (offset !== endOffset) {
    const { entry, nextOffset } = await readCentralHeader(reader, offset);
    entries.push(entry);
    offset = nextOffset;
    await yieldAfterTimeSlice();
  }
  return entries;
}
