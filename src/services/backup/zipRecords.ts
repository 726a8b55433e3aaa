/* The records of a ZIP file, from section 4.3 of PKWARE's APPNOTE. Fields are little-endian. */

export interface RecordLayout {
  signature: number;
  /** Without the name, extra fields and comment that follow. */
  length: number;
}

export const SIGNATURE_OFFSET = 0;

export const LOCAL_HEADER = {
  signature: 0x04034b50,
  length: 30,
  offsets: { nameLength: 26, extraLength: 28 },
};

export const CENTRAL_HEADER = {
  signature: 0x02014b50,
  length: 46,
  offsets: {
    flags: 8,
    compressionMethod: 10,
    crc: 16,
    compressedSize: 20,
    size: 24,
    nameLength: 28,
    extraLength: 30,
    commentLength: 32,
    localHeaderOffset: 42,
  },
};

export const END_RECORD = { signature: 0x06054b50, length: 22, offsets: { directoryOffset: 16 } };

export const ZIP64_END_RECORD = {
  signature: 0x06064b50,
  length: 56,
  offsets: { directoryOffset: 48 },
};

export const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20, offsets: { endRecordOffset: 8 } };

export const EXTRA_FIELD_HEADER = { length: 4, offsets: { id: 0, dataLength: 2 } };

/** The first two bytes of every signature. */
export const SIGNATURE_PREFIX = 'PK';
export const MAX_COMMENT_LENGTH = 0xffff;
export const ENCRYPTED_FLAG = 0x1;
export const STORED_METHOD = 0;
/** A 32-bit field with this value has its 64-bit value in a ZIP64 extra field. */
export const ZIP64_MARKER = 0xffffffff;
export const ZIP64_FIELD_ID = 1;
export const ZIP64_VALUE_LENGTH = 8;
