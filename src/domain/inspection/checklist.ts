import type { StoredImage } from '../capture/photo';
import type { Sequenced } from '../common/sequence';
import { PURPOSES, type Powertrain, type Purpose, type Vehicle } from '../garage/vehicle';

/** What a phone cannot sense. */
export const CHECKLIST_ITEMS = [
  'warningLights',
  'leaks',
  'oil',
  'coolant',
  'exhaustSmoke',
  'rust',
  'panelGaps',
  'damp',
  'brakes',
  'steering',
  'gearbox',
  'papers',
  'charging',
  'pressure',
  'sidewalls',
  'fluids',
  'lights',
  'wipers',
] as const;
export type ChecklistItem = (typeof CHECKLIST_ITEMS)[number];

export const CHECKLIST_OUTCOMES = ['fine', 'problem'] as const;

/** A skipped item has no answer. */
export interface ChecklistAnswer extends Sequenced {
  id: string;
  inspectionId: string;
  item: ChecklistItem;
  outcome: (typeof CHECKLIST_OUTCOMES)[number];
  note: string | null;
  photo: StoredImage | null;
  answeredAt: number;
}

const ITEMS_BY_PURPOSE: Record<Purpose, readonly ChecklistItem[]> = {
  evaluating: [
    'papers',
    'panelGaps',
    'rust',
    'leaks',
    'oil',
    'coolant',
    'damp',
    'warningLights',
    'charging',
    'exhaustSmoke',
    'brakes',
    'steering',
    'gearbox',
  ],
  owned: ['pressure', 'sidewalls', 'fluids', 'lights', 'wipers', 'warningLights', 'charging'],
};

function isItemApplicable(item: ChecklistItem, powertrain: Powertrain | null): boolean {
  if (item === 'charging') return powertrain === 'electric' || powertrain === 'hybrid';
  return powertrain !== 'electric' || !['oil', 'exhaustSmoke', 'gearbox'].includes(item);
}

/**
 * Returns the items to ask about, in the order of a visit. A list that `answers` have begun stays
 * the same when the vehicle's purpose changes, and an answered item is never hidden.
 */
export function getChecklistItems(
  { purpose, powertrain }: Pick<Vehicle, 'purpose' | 'powertrain'>,
  answers: readonly Pick<ChecklistAnswer, 'item'>[] = [],
): ChecklistItem[] {
  const answeredItems = answers.map(({ item }) => item);
  const lists = [purpose, ...PURPOSES].map((candidate) => ITEMS_BY_PURPOSE[candidate]);
  const items =
    lists.find((list) => answeredItems.every((item) => list.includes(item))) ?? lists[0];
  return [
    ...new Set([...items.filter((item) => isItemApplicable(item, powertrain)), ...answeredItems]),
  ];
}

export interface ChecklistProgress {
  answeredCount: number;
  totalCount: number;
}

export function getChecklistProgress(
  vehicle: Pick<Vehicle, 'purpose' | 'powertrain'>,
  answers: readonly Pick<ChecklistAnswer, 'item'>[],
): ChecklistProgress {
  return { answeredCount: answers.length, totalCount: getChecklistItems(vehicle, answers).length };
}
