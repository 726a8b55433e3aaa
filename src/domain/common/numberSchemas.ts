import { z } from 'zod/v3';

/** JSON can spell an infinite number, as `1e999`. */
export const numberSchema = z.number().finite();
export const integerSchema = z.number().int().safe();
