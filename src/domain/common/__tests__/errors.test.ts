import { CodedError, getErrorCode, requiresNewCapture } from '../errors';

describe('getErrorCode', () => {
  it.each([new CodedError('LOW_STORAGE', 'disk is full'), { code: 'LOW_STORAGE' }])(
    'reads the code of %p',
    (error) => {
      expect(getErrorCode(error)).toBe('LOW_STORAGE');
    },
  );

  it.each([new Error('failed'), { code: 'ENOENT' }, 'failed', null])(
    'returns UNKNOWN for %p',
    (error) => {
      expect(getErrorCode(error)).toBe('UNKNOWN');
    },
  );
});

describe('requiresNewCapture', () => {
  it.each([
    ['ENGINE_NOT_FOUND', true],
    ['MEDIA_MISSING', true],
    ['MODEL_FAILED', false],
    ['INTERRUPTED', false],
  ])('maps %s to %s', (code, expected) => {
    expect(requiresNewCapture(code)).toBe(expected);
  });
});
