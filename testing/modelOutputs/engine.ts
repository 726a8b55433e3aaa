import { ENGINE_ISSUES, type EngineIssue } from '@/domain/engine/engine';

export function createEngineOutput({
  engineProbability = 1,
  ...probabilities
}: Partial<Record<EngineIssue | 'engineProbability', number>> = {}): Float32Array {
  const faultProbabilities = ENGINE_ISSUES.map((issue) => probabilities[issue] ?? 0.05);
  return Float32Array.of(engineProbability, ...faultProbabilities);
}
