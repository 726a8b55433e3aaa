import type { StoredImage } from '../capture/photo';
import type { Sequenced } from '../common/sequence';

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
