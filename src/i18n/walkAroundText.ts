import { getShotStatus, type Shot } from '@/domain/capture/walkAround';
import type { BodyArea } from '@/domain/paint/bodyAreas';
import { DAMAGE_KINDS, type PaintDetection } from '@/domain/paint/paint';
import type { StatusText } from '@/theme/tones';

import type { Localizer } from './localizer';

function describeKinds({ t, joinList }: Localizer, detections: readonly PaintDetection[]): string {
  const kinds = DAMAGE_KINDS.filter((kind) => detections.some((other) => other.kind === kind));
  return joinList(kinds.map((kind) => t(`paint.kinds.${kind}`)));
}

export function describeShot(localizer: Localizer, shot: Shot): StatusText {
  const { t } = localizer;
  const { photo, result } = shot;
  const tone = getShotStatus(shot);
  switch (result.state) {
    case 'pending':
      return { text: t('walkAround.results.pending'), tone: 'neutral' };
    case 'failed':
      return { text: t('walkAround.results.failed'), tone: 'neutral' };
    case 'rejected':
      return { text: t(`errors.${result.errorCode}.title`), tone: 'attention' };
    case 'analyzed':
      if (result.findings.length > 0) {
        return { text: describeKinds(localizer, result.findings), tone };
      }
      if (result.suggestions.length > 0) return { text: t('walkAround.results.suggestion'), tone };
      return { text: t(`walkAround.results.${photo.qualityIssue ?? 'clean'}`), tone };
  }
}

export function describeFraming({ t }: Localizer, { zone, panel }: BodyArea): string {
  const isSide = zone === 'left' || zone === 'right';
  return t(`walkAround.framing.${isSide ? (panel ?? 'side') : zone}`);
}
