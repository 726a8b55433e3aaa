import type { VehicleOverview } from './vehicleOverview';
import { getHeardFaults, type EngineIssue } from '../engine/engine';
import { getActiveFindings, type DamageKind } from '../paint/paint';
import { needsReplacement, type Uniformity } from '../tire/tire';

export type SellerQuestion =
  EngineIssue | DamageKind | 'deepScratch' | 'wornTires' | 'alignment' | 'pressure';

const QUESTIONS_BY_UNIFORMITY: Record<Uniformity, SellerQuestion[]> = {
  even: [],
  'inner wear': ['alignment'],
  'outer wear': ['alignment'],
  'center wear': ['pressure'],
  'edge wear': ['pressure'],
};

/** Returns each question once: engine first, then tires, then paint. */
export function getSellerQuestions(overview: VehicleOverview): SellerQuestion[] {
  const { vehicle, engineReport, paintReport, tireReadings } = overview;
  if (vehicle.purpose === 'owned') return [];
  const questions = new Set<SellerQuestion>();

  for (const { issue } of getHeardFaults(engineReport?.engineFindings ?? [])) questions.add(issue);
  for (const { safety, uniformity } of tireReadings) {
    if (needsReplacement(safety)) questions.add('wornTires');
    for (const question of QUESTIONS_BY_UNIFORMITY[uniformity]) questions.add(question);
  }
  for (const { kind, depthClass } of getActiveFindings(paintReport?.paintFindings ?? [])) {
    questions.add(depthClass === 'primer/metal' ? 'deepScratch' : kind);
  }
  return [...questions];
}
