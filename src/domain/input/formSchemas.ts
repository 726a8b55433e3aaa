import { z } from 'zod/v3';

import {
  parseCoinDiameter,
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
import { GROOVE_MODES, type GrooveMode, type TreadDepths } from '../tire/tire';

/** Creates the schema of a text field. Its error messages are `InputIssue` values. */
export function createField<Value>(parse: (text: string) => ParseResult<Value>) {
  return z.string().transform((text, context) => {
    const result = parse(text);
    if ('value' in result) return result.value;
    context.addIssue({ code: 'custom', message: result.issue });
    return z.NEVER;
  });
}

export const requiredVinSchema = createField(parseVin).pipe(
  z.string({ message: 'vinLength' satisfies InputIssue }),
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
    odometer: schema.shape.odometer.pipe(
      z.number({ message: 'odometerRequired' satisfies InputIssue }),
    ),
  });
}

export function createVehicleFormSchema(values: { odoUnit: DistanceUnit }) {
  return createOdometerFormSchema(values).extend({
    nickname: createField(parseName).pipe(
      z.string({ message: 'nicknameRequired' satisfies InputIssue }),
    ),
    make: createField(parseName),
    model: createField(parseName),
    year: createField(parseYear),
    vin: createField(parseVin),
    engine: createField(parseName),
    purpose: z.enum(PURPOSES),
    powertrain: z.enum(POWERTRAINS).nullable(),
  });
}

/** Gives `lowest` in the groove mode `one`, and the three zones otherwise. */
export function createGaugeFormSchema(values: { depthUnit: DepthUnit; grooveMode: GrooveMode }) {
  const createDepthField = (mode: GrooveMode) =>
    createField((text) =>
      mode === values.grooveMode ? parseDepth(text, values.depthUnit) : { value: 0 },
    );
  return z
    .object({
      depthUnit: z.enum(DEPTH_UNITS),
      grooveMode: z.enum(GROOVE_MODES),
      lowest: createDepthField('one'),
      inner: createDepthField('three'),
      center: createDepthField('three'),
      outer: createDepthField('three'),
    })
    .transform(
      ({ grooveMode, lowest, inner, center, outer }): { depths: number | TreadDepths } => ({
        depths:
          grooveMode === 'one' ? lowest : { innerMm: inner, centerMm: center, outerMm: outer },
      }),
    );
}

export const coinFormSchema = z.object({ diameterMm: createField(parseCoinDiameter) });

export type GaugeFormValues = z.input<ReturnType<typeof createGaugeFormSchema>>;
export type OdometerFormValues = z.input<ReturnType<typeof createOdometerFormSchema>>;
export type VehicleFormValues = z.input<ReturnType<typeof createVehicleFormSchema>>;
