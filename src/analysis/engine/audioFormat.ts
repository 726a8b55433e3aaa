import { MAX_RECORDING_DURATION_S } from '@/domain/engine/engine';

/** Every recording is converted to mono at this rate before it is analyzed or saved. */
export const SAMPLE_RATE_HZ = 44_100;
export const MAX_SAMPLE_COUNT = MAX_RECORDING_DURATION_S * SAMPLE_RATE_HZ;
