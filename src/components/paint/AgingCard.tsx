import { useLocalizer } from '@/hooks/useLocalizer';
import { describeAging } from '@/i18n/paintText';
import { TONE_FILLS } from '@/theme/tones';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { SplitRow } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';
import { StatusLabel } from '../common/Status';

export function AgingCard({ agingScore }: { agingScore: number }) {
  const localizer = useLocalizer();
  const status = describeAging(localizer, agingScore);
  return (
    <Card accessible>
      <SplitRow>
        <AppText variant="bodyStrong">{localizer.t('paint.aging')}</AppText>
        <StatusLabel {...status} />
      </SplitRow>
      <ProgressBar fraction={agingScore / 100} color={TONE_FILLS[status.tone]} />
    </Card>
  );
}
