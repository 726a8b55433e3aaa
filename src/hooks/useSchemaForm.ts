import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';

/** Creates a form whose schema can depend on its current values, such as the selected unit. */
export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>(
  createSchema: (values: NoInfer<Input>) => z.ZodType<Output, Input>,
  defaultValues: NoInfer<Input>,
) {
  return useForm<Input, unknown, Output>({
    defaultValues: defaultValues as DefaultValues<Input>,
    resolver: (values, context, options) =>
      zodResolver(createSchema(values))(values, context, options),
  });
}
