import type { ReportChange, Trend } from '@/domain/reports/reportChanges';
import type { StatusText, Tone } from '@/theme/tones';

import type { Localizer } from './localizer';

const TREND_TONES: Record<Trend, Tone> = {
  new: 'attention',
  worse: 'attention',
  better: 'fair',
  gone: 'ok',
};

export function describeChange({ t, formatDepth }: Localizer, change: ReportChange): StatusText {
  switch (change.type) {
    case 'engine': {
      const issue = t(`engine.issues.${change.issue}.name`);
      return {
        text: t(`changes.engine.${change.trend}`, { issue }),
        tone: TREND_TONES[change.trend],
      };
    }
    case 'paint': {
      const zone = t(`paint.zones.${change.zone}`);
      const damage = t(`paint.counts.${change.kind}`, { count: change.count });
      const text = t(`changes.paint.${change.trend}`, { zone, damage });
      return { text, tone: TREND_TONES[change.trend] };
    }
    case 'tire': {
      const position = t(`tire.positions.${change.position}`);
      const depth = formatDepth(Math.abs(change.lostMm));
      const key = change.lostMm > 0 ? 'changes.treadLost' : 'changes.treadGained';
      return { text: t(key, { position, depth }), tone: 'fair' };
    }
  }
}
