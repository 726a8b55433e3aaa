import { toNestErrors } from '@hookform/resolvers';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod/v3';

/** Creates a form whose schema can depend on its current values, such as the selected unit. */
export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>(
  createSchema: (values: NoInfer<Input>) => z.ZodType<Output, z.ZodTypeDef, Input>,
  defaultValues: NoInfer<Input>,
) {
  return useForm<Input, unknown, Output>({
    defaultValues: defaultValues as DefaultValues<Input>,
    // With `zodResolver`, Metro bundles a second, CommonJS copy of react-hook-form.
    resolver: (values, _context, options) => {
      const result = createSchema(values).safeParse(values);
      if (result.success) return { values: result.data, errors: {} };
      const errors = result.error.issues
        .map(({ path, code, message }) => [path.join('.'), { type: code, message }] as const)
        // Of a field's issues, the first is shown.
        .reverse();
      return { values: {}, errors: toNestErrors(Object.fromEntries(errors), options) };
    },
  });
}
