import {
  createGaugeFormSchema,
  createRequiredOdometerFormSchema,
  createVehicleFormSchema,
  requiredVinSchema,
} from '../formSchemas';

const VEHICLE_VALUES = {
  nickname: 'Blue hatch',
  make: '',
  model: '',
  year: '',
  vin: '',
  engine: '',
  odometer: '',
  odoUnit: 'km',
  purpose: 'owned',
  powertrain: null,
};

function getIssuesByField(schema, values) {
  const { error } = schema.safeParse(values);
  return Object.fromEntries(error.issues.map(({ path, message }) => [path.join('.'), message]));
}

describe('createVehicleFormSchema', () => {
  const schema = createVehicleFormSchema({ odoUnit: 'km' });

  it('converts empty optional fields to null', () => {
    expect(schema.parse(VEHICLE_VALUES)).toMatchObject({
      make: null,
      model: null,
      year: null,
      vin: null,
      engine: null,
      odometer: null,
    });
  });

  it('reports every invalid field at once', () => {
    const values = { ...VEHICLE_VALUES, nickname: ' ', year: '1900', vin: 'ABC', odometer: '8.4' };
    expect(getIssuesByField(schema, values)).toEqual({
      nickname: 'nicknameRequired',
      year: 'yearOutOfRange',
      vin: 'vinLength',
      odometer: 'odometerAmbiguous',
    });
  });
});

describe('createRequiredOdometerFormSchema', () => {
  it.each([
    ['', 'odometerRequired'],
    ['many', 'odometerNotNumber'],
  ])('rejects %j with %s', (odometer, issue) => {
    const values = { odometer, odoUnit: 'mi' };
    expect(getIssuesByField(createRequiredOdometerFormSchema(values), values)).toEqual({
      odometer: issue,
    });
  });
});

describe('createGaugeFormSchema', () => {
  const EMPTY_FIELDS = { lowest: '', inner: '', center: '', outer: '' };

  it('converts 32nds to millimeters', () => {
    const zones = { inner: '3', center: '4', outer: '10' };
    const values = { ...EMPTY_FIELDS, ...zones, depthUnit: '32nds', grooveMode: 'three' };
    expect(createGaugeFormSchema(values).parse(values)).toEqual({
      depths: { innerMm: 2.4, centerMm: 3.2, outerMm: 7.9 },
    });
  });

  it('needs only one value for one groove', () => {
    const values = { ...EMPTY_FIELDS, lowest: '4,5', depthUnit: 'mm', grooveMode: 'one' };
    expect(createGaugeFormSchema(values).parse(values)).toEqual({ depths: 4.5 });
  });
});

describe('requiredVinSchema', () => {
  it('rejects an empty VIN', () => {
    expect(requiredVinSchema.safeParse('').error.issues).toMatchObject([{ message: 'vinLength' }]);
  });
});
