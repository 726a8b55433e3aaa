import { z } from 'zod/v3';

import { numberSchema } from '../common/numberSchemas';
import { DEPTH_UNITS } from '../common/units';
import { DEFAULT_ALERT_THRESHOLD_MM } from '../tire/tire';

const LANGUAGES = ['en', 'zh-Hans'] as const;
export type Language = (typeof LANGUAGES)[number];

export const MIN_ALERT_THRESHOLD_MM = 2;
export const MAX_ALERT_THRESHOLD_MM = 4;

/** A missing or invalid field takes its default; the other fields keep their values. */
export function createSettingsSchema(defaultLanguage: Language) {
  return z.object({
    language: z.enum(LANGUAGES).catch(defaultLanguage),
    depthUnit: z.enum(DEPTH_UNITS).catch('mm'),
    alertThresholdMm: z
      .number()
      .min(MIN_ALERT_THRESHOLD_MM)
      .max(MAX_ALERT_THRESHOLD_MM)
      .catch(DEFAULT_ALERT_THRESHOLD_MM),
    remindersOn: z.boolean().catch(true),
    disclaimerAcceptedAt: numberSchema.nullable().catch(null),
  });
}

export type Settings = z.infer<ReturnType<typeof createSettingsSchema>>;

export function getLanguageForLocale(languageTag: string): Language {
  return /^zh\b/i.test(languageTag) ? 'zh-Hans' : 'en';
}
