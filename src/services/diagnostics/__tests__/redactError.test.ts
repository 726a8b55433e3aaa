import { DrizzleQueryError } from 'drizzle-orm/errors';

import { CodedError } from '@/domain/common/errors';

import { redactError } from '../redactError';

const VIN = '1HGCM82633A004352';

it.each([
  ['SQL parameters', new DrizzleQueryError('insert into vehicles values (?)', [VIN], new Error())],
  ['a URL', new TypeError(`fetch failed: https://vpic.example/DecodeVinValues/${VIN}`)],
  ['a cause', new Error('request failed', { cause: new Error(VIN) })],
  ['a thrown string', VIN],
  ['a serialized error', { code: VIN, name: VIN, message: VIN }],
  ['a note that imitates a frame', new Error(`params:\n    at ${VIN} (note:1:1)`)],
])('omits user data in %s', (_description, error) => {
  expect(redactError(error).join('\n')).not.toContain(VIN);
});

it('keeps the code of an error', () => {
  expect(redactError(new CodedError('LOW_STORAGE', VIN))[0]).toBe('CodedError LOW_STORAGE');
});

it('keeps a known phrase of a cause', () => {
  const cause = new Error('Error code 11: database disk image is malformed');
  expect(redactError(new Error(VIN, { cause }))).toContain(
    'caused by Error database disk image is malformed',
  );
});

it('keeps the function and position of a Hermes frame', () => {
  const stack = 'Error: failed\n    at saveVehicle (address at /var/main.jsbundle:1:48211)';
  expect(redactError({ name: 'Error', message: 'failed', stack })).toEqual([
    'Error',
    '  at saveVehicle (1:48211)',
  ]);
});

it('terminates on a cyclic cause', () => {
  const error = { name: 'Error', cause: null };
  error.cause = error;
  expect(redactError(error)).toHaveLength(4);
});
