import { useWatch } from 'react-hook-form';

import type { DepthUnit } from '@/domain/common/units';
import { createGaugeFormSchema } from '@/domain/input/formSchemas';
import { convertDepthInput, formatDepthInput } from '@/domain/input/typedInput';
import { TREAD_ZONES, type GrooveMode } from '@/domain/tire/tire';
import type { ManualMeasurement } from '@/domain/tire/tireReading';

import { useSchemaForm } from './useSchemaForm';

const DEPTH_FIELDS = ['lowest', ...TREAD_ZONES] as const;

export interface GaugeOptions {
  depthUnit: DepthUnit;
  grooveMode: GrooveMode;
}

export function useGaugeForm(options: GaugeOptions, initialMeasurement?: ManualMeasurement) {
  const formatText = (depthMm: number | undefined) =>
    depthMm === undefined ? '' : formatDepthInput(depthMm, options.depthUnit);
  const profile = initialMeasurement?.profile;
  const form = useSchemaForm(createGaugeFormSchema, {
    depthUnit: options.depthUnit,
    grooveMode: options.grooveMode,
    lowest: formatText(initialMeasurement?.minMm),
    inner: formatText(profile?.innerMm),
    center: formatText(profile?.centerMm),
    outer: formatText(profile?.outerMm),
  });
  const values = useWatch({ control: form.control, compute: (allValues) => allValues });
  const { dirtyFields } = form.formState;

  /** Converts the typed values, so that each keeps its depth. */
  function changeUnit(depthUnit: DepthUnit) {
    for (const name of DEPTH_FIELDS) {
      form.setValue(name, convertDepthInput(values[name], values.depthUnit, depthUnit));
    }
    form.setValue('depthUnit', depthUnit);
  }

  return {
    form,
    values,
    /** Null until every visible field holds a depth. */
    depths: createGaugeFormSchema(values).safeParse(values).data?.depths ?? null,
    hasTypedText: DEPTH_FIELDS.some((name) => dirtyFields[name]),
    changeUnit,
  };
}

export type GaugeForm = ReturnType<typeof useGaugeForm>;
