import type { EngineTrend, PaintTrend, ReportChange } from '@/domain/reports/reportChanges';
import type { StatusText, Tone } from '@/theme/tones';

import { describeArea } from './areaText';
import type { Localizer } from './localizer';

const TREND_TONES: Record<EngineTrend | PaintTrend, Tone> = {
  first: 'attention',
  dismissedBefore: 'fair',
  new: 'attention',
  worse: 'attention',
  better: 'fair',
  gone: 'ok',
};

export function describeChange(localizer: Localizer, change: ReportChange): StatusText {
  const { t, formatDepthDifference } = localizer;
  switch (change.type) {
    case 'engine': {
      const issue = t(`engine.issues.${change.issue}.name`);
      return {
        text: t(`changes.engine.${change.trend}`, { issue }),
        tone: TREND_TONES[change.trend],
      };
    }
    case 'paint': {
      const label = describeArea(localizer, change.subject);
      const damage = t('formats.labelAndText', {
        label,
        text: t(`paint.kinds.${change.subject.kind}`),
      });
      const text = t(`changes.paint.${change.trend}`, { damage });
      return { text, tone: TREND_TONES[change.trend] };
    }
    case 'tire': {
      const position = t(`tire.positions.${change.position}`);
      const depth = formatDepthDifference(Math.abs(change.lostMm));
      const key = change.lostMm > 0 ? 'changes.treadLost' : 'changes.treadGained';
      return { text: t(key, { position, depth }), tone: 'fair' };
    }
  }
}
