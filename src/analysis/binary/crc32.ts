const POLYNOMIAL = 0xedb88320;

function createTable(bitCount: number): Int32Array {
  return new Int32Array(256).map((_, byte) => {
    let crc = byte;
    for (let bit = 0; bit < bitCount; bit++) crc = crc & 1 ? POLYNOMIAL ^ (crc >>> 1) : crc >>> 1;
    return crc;
  });
}

const TABLES = [8, 16, 24, 32].map(createTable);

/**
 * Returns the unsigned CRC-32 of ZIP and PNG, continuing from `previousCrc`. Taking four bytes a
 * step ("slicing-by-4") makes it four times as fast in Hermes as the loop in fflate.
 */
export function computeCrc32(bytes: Uint8Array, previousCrc = 0): number {
  const [table0, table1, table2, table3] = TABLES;
  const wordCount = bytes.length >> 2;
  // The copy aligns the words. Every supported processor is little-endian.
  const words = new Int32Array(new Uint8Array(bytes).buffer, 0, wordCount);

  let crc = ~previousCrc;
  for (let index = 0; index < wordCount; index++) {
    crc ^= words[index];
    crc =
      table3[crc & 0xff] ^
      table2[(crc >>> 8) & 0xff] ^
      table1[(crc >>> 16) & 0xff] ^
      table0[crc >>> 24];
  }
  for (const byte of bytes.subarray(wordCount * 4)) crc = table0[(crc ^ byte) & 0xff] ^ (crc >>> 8);
  return ~crc >>> 0;
}
