import { z } from 'zod/v3';

import { createField } from './formSchemas';
import { normalizeWidth, parseName, type ParseResult } from './typedInput';
import { parseDotCode } from '../tire/dotCode';
import { TIRE_SEASONS } from '../tire/tireSets';

/** Writes a metric size such as `205 55r16` as `205/55 R16`, and keeps any other text. */
export function parseTireSize(text: string): ParseResult<string | null> {
  const match = /^(\d{3})[\s/-]?(\d\d)[\s/-]*(z?r)?\s*(\d\d)$/i.exec(normalizeWidth(text));
  if (!match) return parseName(text);
  const [, width, aspectRatio, construction = 'R', rim] = match;
  return { value: `${width}/${aspectRatio} ${construction.toUpperCase()}${rim}` };
}

const dotCodeField = createField((text) => parseDotCode(text));

export const tireSetFormSchema = z.object({
  name: createField(parseName),
  season: z.enum(TIRE_SEASONS).nullable(),
  size: createField(parseTireSize),
  dotCodes: z.object({
    FL: dotCodeField,
    FR: dotCodeField,
    RL: dotCodeField,
    RR: dotCodeField,
    spare: dotCodeField,
  }),
});

export type TireSetFormValues = z.input<typeof tireSetFormSchema>;
export type TireSetFormOutput = z.output<typeof tireSetFormSchema>;
