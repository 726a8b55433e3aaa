import { assertPhotoSize } from '../photo';

describe('assertPhotoSize', () => {
  it('accepts 250 megapixels', () => {
    expect(() => assertPhotoSize({ width: 25_000, height: 10_000 })).not.toThrow();
  });

  it('rejects more than 250 megapixels', () => {
    expect(() => assertPhotoSize({ width: 25_001, height: 10_000 })).toThrow(
      expect.objectContaining({ code: 'PHOTO_TOO_LARGE' }),
    );
  });
});
