import { z } from 'zod/v3';

import { CodedError } from '@/domain/common/errors';
import type { Powertrain } from '@/domain/garage/vehicle';

import type { VinRecord } from '../services';

/** Makes whose own spelling is not title case. */
const IRREGULAR_MAKE_WORDS = [
  'AM',
  'AMC',
  'BMW',
  'BYD',
  'DeLorean',
  'GMC',
  'INEOS',
  'McLaren',
  'MG',
  'MINI',
  'NIO',
  'SRT',
  'VinFast',
];

/** vPIC reports an unknown value as an empty string. */
const fieldSchema = z
  .string()
  .nullish()
  .transform((value) => value?.trim() ?? '');

const resultSchema = z.object({
  Make: fieldSchema,
  Model: fieldSchema,
  ModelYear: fieldSchema,
  DisplacementL: fieldSchema,
  FuelTypePrimary: fieldSchema,
  FuelTypeSecondary: fieldSchema,
  ElectrificationLevel: fieldSchema,
});
type VpicResult = z.infer<typeof resultSchema>;

const responseSchema = z.object({ Results: z.array(resultSchema) });

function formatMake(make: string): string {
  return make.toUpperCase().replace(/[^\s-]+/g, (word) => {
    const irregularWord = IRREGULAR_MAKE_WORDS.find((entry) => entry.toUpperCase() === word);
    return irregularWord ?? word[0] + word.slice(1).toLowerCase();
  });
}

function getPowertrain(result: VpicResult): Powertrain | null {
  const fuelTypes = `${result.FuelTypePrimary} ${result.FuelTypeSecondary}`;
  const usesElectricity = /electric|fuel cell/i.test(fuelTypes);
  const usesDiesel = /diesel/i.test(fuelTypes);
  const usesPetrol = /gasoline|flexible fuel|ethanol/i.test(fuelTypes);

  if (/HEV|hybrid/i.test(result.ElectrificationLevel)) return 'hybrid';
  if (/BEV|FCEV/.test(result.ElectrificationLevel)) return 'electric';
  if (usesElectricity) return usesDiesel || usesPetrol ? 'hybrid' : 'electric';
  if (usesDiesel) return 'diesel';
  return usesPetrol ? 'petrol' : null;
}

function parseResults(body: string): VpicResult[] {
  try {
    return responseSchema.parse(JSON.parse(body)).Results;
  } catch (cause) {
    // A captive portal or a maintenance page says nothing about the VIN.
    throw new CodedError('VIN_LOOKUP_UNREACHABLE', 'body is not a vPIC response', { cause });
  }
}

/** Returns null when `body` identifies no vehicle. */
export function parseVpicResponse(body: string): VinRecord | null {
  // A year alone is no match: vPIC derives one from the tenth character of any string.
  const result = parseResults(body).find(({ Make, Model }) => Make !== '' || Model !== '');
  if (!result) return null;

  const make = formatMake(result.Make) || null;
  // Without a model, the year is such a guess too: makers outside the US need not encode it.
  if (!result.Model) return { make, model: null, year: null, engine: null, powertrain: null };

  const displacementL = Number(result.DisplacementL);
  return {
    make,
    model: result.Model,
    year: /^\d{4}$/.test(result.ModelYear) ? Number(result.ModelYear) : null,
    engine: displacementL > 0 ? `${displacementL.toFixed(1)}L` : null,
    powertrain: getPowertrain(result),
  };
}
