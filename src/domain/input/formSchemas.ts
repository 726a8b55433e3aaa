import { z } from 'zod';

import {
  parseDepth,
  parseName,
  parseNote,
  parseOdometer,
  parseVin,
  parseYear,
  type InputIssue,
  type ParseResult,
} from './typedInput';
import { DEPTH_UNITS, DISTANCE_UNITS, type DepthUnit, type DistanceUnit } from '../common/units';
import { POWERTRAINS, PURPOSES } from '../garage/vehicle';

/** Creates the schema of a text field. Its error messages are `InputIssue` values. */
export function createField<Value>(parse: (text: string) => ParseResult<Value>) {
  return z.string().transform((text, context) => {
    const result = parse(text);
    if ('value' in result) return result.value;
    context.addIssue(result.issue);
    return z.NEVER;
  });
}

export const requiredVinSchema = createField(parseVin).pipe(
  z.string('vinLength' satisfies InputIssue),
);

export const noteFormSchema = z.object({ note: createField(parseNote) });

export function createOdometerFormSchema({ odoUnit }: { odoUnit: DistanceUnit }) {
  return z.object({
    odometer: createField((text) => parseOdometer(text, odoUnit)),
    odoUnit: z.enum(DISTANCE_UNITS),
  });
}

export function createRequiredOdometerFormSchema(values: { odoUnit: DistanceUnit }) {
  const schema = createOdometerFormSchema(values);
  return schema.extend({
    odometer: schema.shape.odometer.pipe(z.number('odometerRequired' satisfies InputIssue)),
  });
}

export function createVehicleFormSchema(values: { odoUnit: DistanceUnit }) {
  return createOdometerFormSchema(values).extend({
    nickname: createField(parseName).pipe(z.string('nicknameRequired' satisfies InputIssue)),
    make: createField(parseName),
    model: createField(parseName),
    year: createField(parseYear),
    vin: createField(parseVin),
    engine: createField(parseName),
    purpose: z.enum(PURPOSES),
    powertrain: z.enum(POWERTRAINS).nullable(),
  });
}

export function createGaugeFormSchema({ depthUnit }: { depthUnit: DepthUnit }) {
  const depthField = createField((text) => parseDepth(text, depthUnit));
  return z
    .object({
      depthUnit: z.enum(DEPTH_UNITS),
      inner: depthField,
      center: depthField,
      outer: depthField,
    })
    .transform(({ inner, center, outer }) => ({
      innerMm: inner,
      centerMm: center,
      outerMm: outer,
    }));
}

export type OdometerFormValues = z.input<ReturnType<typeof createOdometerFormSchema>>;
export type VehicleFormValues = z.input<ReturnType<typeof createVehicleFormSchema>>;
