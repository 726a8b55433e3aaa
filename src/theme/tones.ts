import type { CheckedStatus, ConditionStatus } from '@/domain/condition/status';
import { getAgingLevel, type DamageKind } from '@/domain/paint/paint';
import type { TirePosition, TireSafety } from '@/domain/tire/tire';

import { colors } from './tokens';

export type Tone = CheckedStatus | 'fair' | 'neutral';

/** A status in words, with the tone that selects its color and icon. */
export interface StatusText {
  text: string;
  tone: Tone;
}

export const TONE_COLORS: Record<Tone, string> = {
  ok: colors.accent,
  fair: colors.fair,
  partial: colors.fair,
  outdated: colors.fair,
  uncertain: colors.fair,
  attention: colors.attention,
  urgent: colors.urgent,
  neutral: colors.textMuted,
};

export const TONE_FILLS: Record<Tone, string> = {
  ...TONE_COLORS,
  urgent: colors.urgentFill,
  neutral: '#6B6F9C',
};

export const TONE_ICONS = {
  ok: 'checkmark-circle',
  fair: 'information-circle',
  partial: 'contrast',
  outdated: 'time',
  uncertain: 'help-circle',
  attention: 'alert-circle',
  urgent: 'warning',
  neutral: 'ellipse-outline',
} as const;

export const STATUS_TONES: Record<ConditionStatus, Tone> = {
  ok: 'ok',
  partial: 'partial',
  outdated: 'outdated',
  uncertain: 'uncertain',
  attention: 'attention',
  urgent: 'urgent',
  unchecked: 'neutral',
};

export const SAFETY_TONES: Record<TireSafety, Tone> = {
  good: 'ok',
  fair: 'fair',
  'replace soon': 'attention',
  unsafe: 'urgent',
};

export const DAMAGE_COLORS: Record<DamageKind, string> = {
  scratch: colors.attention,
  dent: colors.fair,
  chip: colors.peach,
  aging: colors.lavender,
};

export const POSITION_COLORS: Record<TirePosition, string> = {
  FL: colors.text,
  FR: colors.fair,
  RL: colors.accent,
  RR: colors.lavender,
  spare: colors.peach,
};

export function getAgingTone(agingScore: number): Tone {
  return getAgingLevel(agingScore) === 'slight' ? 'ok' : 'attention';
}
