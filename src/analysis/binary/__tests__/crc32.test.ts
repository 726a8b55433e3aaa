import fc from 'fast-check';
import { crc32 } from 'node:zlib';

import { assertProperty } from '../../../../testing/assertProperty';
import { computeCrc32 } from '../crc32';

describe('computeCrc32', () => {
  it("equals zlib's CRC", () => {
    assertProperty(
      fc.property(
        fc.uint8Array({ maxLength: 99, size: 'max' }),
        (bytes) => computeCrc32(bytes) === crc32(bytes),
      ),
    );
  });

  it.each([0, 1, 4, 7, 9])('continues from the CRC of the first %d bytes', (byteCount) => {
    const bytes = Buffer.from('123456789');
    const previousCrc = computeCrc32(bytes.subarray(0, byteCount));
    expect(computeCrc32(bytes.subarray(byteCount), previousCrc)).toBe(0xcbf43926);
  });
});
