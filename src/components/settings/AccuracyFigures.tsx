import type { CheckType } from '@/domain/check';

export function AccuracyFigures(_props: { type: CheckType }) {
  return null;
}
