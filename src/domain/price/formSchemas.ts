import { z } from 'zod/v3';

import { parseAmount } from './parseAmount';
import { createField } from '../input/formSchemas';
import { parseNote } from '../input/typedInput';

export function createPriceFormSchema({ currency }: { currency: string }) {
  return z.object({
    askingPrice: createField((text) => parseAmount(text, currency)),
    currency: z.string(),
  });
}

export function createDefectNoteFormSchema({ currency }: { currency: string }) {
  return z.object({
    repairQuote: createField((text) => parseAmount(text, currency)),
    currency: z.string(),
    sellerAnswer: createField(parseNote),
  });
}
