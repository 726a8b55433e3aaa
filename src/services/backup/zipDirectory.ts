/*
 * fflate reads a central directory only from an archive in memory. Its streaming reader verifies no
 * CRC, and ends an entry at any bytes that resemble a signature.
 */
import { strFromU8 } from 'fflate';

import { CodedError } from '@/domain/common/errors';

import type { FileReader } from '../services';
import {
  CENTRAL_HEADER,
  ENCRYPTED_FLAG,
  END_RECORD,
  EXTRA_FIELD_HEADER,
  LOCAL_HEADER,
  MAX_COMMENT_LENGTH,
  SIGNATURE_OFFSET,
  SIGNATURE_PREFIX,
  STORED_METHOD,
  ZIP64_END_RECORD,
  ZIP64_FIELD_ID,
  ZIP64_LOCATOR,
  ZIP64_MARKER,
  ZIP64_VALUE_LENGTH,
  type RecordLayout,
} from './zipRecords';
import { yieldAfterTimeSlice } from '../storage/timeSlice';

export interface ZipEntry {
  name: string;
  isCompressed: boolean;
  isEncrypted: boolean;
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

async function readRecord(reader: FileReader, offset: number, layout: RecordLayout) {
  const record = await readFields(reader, offset, layout.length);
  if (
    record.bytes.length < layout.length ||
    record.getUint32(SIGNATURE_OFFSET) !== layout.signature
  ) {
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
  const isTruncated = SIGNATURE_PREFIX.startsWith(
    await readAsciiText(reader, 0, SIGNATURE_PREFIX.length),
  );
  throw new CodedError(isTruncated ? 'BACKUP_DAMAGED' : 'BACKUP_FOREIGN', 'no ZIP end record');
}

async function locateDirectory(reader: FileReader) {
  const endOffset = await findEndRecordOffset(reader);
  const locatorOffset = Math.max(0, endOffset - ZIP64_LOCATOR.length);
  const locator = await readFields(reader, locatorOffset, ZIP64_LOCATOR.length);
  if (locator.getUint32(SIGNATURE_OFFSET) === ZIP64_LOCATOR.signature) {
    const zip64EndOffset = locator.getUint64(ZIP64_LOCATOR.offsets.endRecordOffset);
    const zip64End = await readRecord(reader, zip64EndOffset, ZIP64_END_RECORD);
    return {
      startOffset: zip64End.getUint64(ZIP64_END_RECORD.offsets.directoryOffset),
      endOffset: zip64EndOffset,
    };
  }
  const end = await readRecord(reader, endOffset, END_RECORD);
  return { startOffset: end.getUint32(END_RECORD.offsets.directoryOffset), endOffset };
}

/** Reads one character per byte. Every name that the app writes is ASCII. */
async function readAsciiText(reader: FileReader, offset: number, length: number): Promise<string> {
  return strFromU8(await reader.read(offset, length), true);
}

/** No CRC covers a name, and a corrupt one would pass for a file that was missing at export. */
async function findContentOffset(reader: FileReader, headerOffset: number, expectedName: string) {
  const { getUint16 } = await readRecord(reader, headerOffset, LOCAL_HEADER);
  const nameLength = getUint16(LOCAL_HEADER.offsets.nameLength);
  const extraLength = getUint16(LOCAL_HEADER.offsets.extraLength);
  const nameOffset = headerOffset + LOCAL_HEADER.length;
  if ((await readAsciiText(reader, nameOffset, nameLength)) !== expectedName) {
    throw new CodedError('BACKUP_DAMAGED', `the local header of ${expectedName} has another name`);
  }
  return nameOffset + nameLength + extraLength;
}

/** Returns the values of the ZIP64 field among `extraFields`, or none when it is absent. */
function getZip64Values({ bytes, getUint16, getUint64 }: Fields): number[] {
  let offset = 0;
  while (offset + EXTRA_FIELD_HEADER.length <= bytes.length) {
    const dataOffset = offset + EXTRA_FIELD_HEADER.length;
    const dataLength = getUint16(offset + EXTRA_FIELD_HEADER.offsets.dataLength);
    if (getUint16(offset + EXTRA_FIELD_HEADER.offsets.id) === ZIP64_FIELD_ID) {
      const length = Math.floor(
        Math.min(dataLength, bytes.length - dataOffset) / ZIP64_VALUE_LENGTH,
      );
      return Array.from({ length }, (_, index) =>
        getUint64(dataOffset + ZIP64_VALUE_LENGTH * index),
      );
    }
    offset = dataOffset + dataLength;
  }
  return [];
}

async function readCentralHeader(reader: FileReader, offset: number) {
  const { getUint16, getUint32 } = await readRecord(reader, offset, CENTRAL_HEADER);
  const { offsets } = CENTRAL_HEADER;
  const nameLength = getUint16(offsets.nameLength);
  const extraLength = getUint16(offsets.extraLength);
  const commentLength = getUint16(offsets.commentLength);
  const nameOffset = offset + CENTRAL_HEADER.length;
  const name = await readAsciiText(reader, nameOffset, nameLength);
  const zip64Values = getZip64Values(
    await readFields(reader, nameOffset + nameLength, extraLength),
  );
  // The ZIP64 values are in this order.
  const [sizeBytes, compressedSizeBytes, headerOffset] = [
    offsets.size,
    offsets.compressedSize,
    offsets.localHeaderOffset,
  ]
    .map(getUint32)
    .map((value) => (value === ZIP64_MARKER ? (zip64Values.shift() ?? value) : value));

  const entry: ZipEntry = {
    // Windows PowerShell separates directories with backslashes.
    name: name.replace(/\\/g, '/'),
    isCompressed: getUint16(offsets.compressionMethod) !== STORED_METHOD,
    isEncrypted: (getUint16(offsets.flags) & ENCRYPTED_FLAG) !== 0,
    crc: getUint32(offsets.crc),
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
