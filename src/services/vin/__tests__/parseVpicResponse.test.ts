import { parseVpicResponse } from '../parseVpicResponse';

function parseResult(fields: Record<string, string | null>) {
  const result = {
    ErrorCode: '0',
    Make: 'HONDA',
    Model: 'Civic',
    ModelYear: '2016',
    DisplacementL: '1.799',
    FuelTypePrimary: 'Gasoline',
    ...fields,
  };
  return parseVpicResponse(JSON.stringify({ Count: 1, Results: [result] }));
}

it('maps a complete result', () => {
  expect(parseResult({})).toEqual({
    make: 'Honda',
    model: 'Civic',
    year: 2016,
    engine: '1.8L',
    powertrain: 'petrol',
  });
});

it('decodes a VIN whose check digit is wrong', () => {
  expect(parseResult({ ErrorCode: '1' })?.model).toBe('Civic');
});

it('maps unknown fields to null', () => {
  expect(
    parseResult({ Model: '', ModelYear: '', DisplacementL: null, FuelTypePrimary: '' }),
  ).toEqual({ make: 'Honda', model: null, year: null, engine: null, powertrain: null });
});

it('ignores the year of a result without a model', () => {
  expect(parseResult({ Make: 'MERCEDES-BENZ', Model: '', ModelYear: '2001' })).toMatchObject({
    make: 'Mercedes-Benz',
    year: null,
  });
});

it('returns null when only the year is known', () => {
  expect(parseResult({ Make: '', Model: '' })).toBeNull();
});

it.each([
  ['BMW', 'BMW'],
  ['KIA', 'Kia'],
  ['LAND ROVER', 'Land Rover'],
  ['MERCEDES-BENZ', 'Mercedes-Benz'],
  ['MCLAREN', 'McLaren'],
])('formats the make %s as %s', (Make, expected) => {
  expect(parseResult({ Make })?.make).toBe(expected);
});

it('rounds the displacement to one decimal', () => {
  expect(parseResult({ DisplacementL: '2.998832712' })?.engine).toBe('3.0L');
});

it.each([
  [{ FuelTypePrimary: 'Diesel' }, 'diesel'],
  [{ FuelTypePrimary: 'Flexible Fuel Vehicle (FFV)' }, 'petrol'],
  [{ FuelTypePrimary: 'Electric' }, 'electric'],
  [{ FuelTypePrimary: '', ElectrificationLevel: 'BEV (Battery Electric Vehicle)' }, 'electric'],
  [{ FuelTypePrimary: 'Electric', FuelTypeSecondary: 'Gasoline' }, 'hybrid'],
  [{ ElectrificationLevel: 'Strong HEV (Hybrid Electric Vehicle)' }, 'hybrid'],
  [{ FuelTypePrimary: 'Compressed Natural Gas (CNG)' }, null],
])('maps %j to the powertrain %s', (fields, expected) => {
  expect(parseResult(fields)?.powertrain).toBe(expected);
});

it('throws VIN_LOOKUP_UNREACHABLE for JSON of another shape', () => {
  expect(() => parseVpicResponse('{"Results":"none"}')).toThrow(
    expect.objectContaining({ code: 'VIN_LOOKUP_UNREACHABLE' }),
  );
});
