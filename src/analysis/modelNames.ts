/** The base name of each file in assets/models. */
export const MODEL_NAMES = ['engine', 'paint', 'tire'] as const;
export type ModelName = (typeof MODEL_NAMES)[number];
