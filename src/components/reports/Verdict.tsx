import type { VerdictText } from '@/i18n/reportText';
import { spacing } from '@/theme/tokens';

import { AppText, Paragraph } from '../common/AppText';
import { Column, SplitRow } from '../common/Layout';
import { StatusBadge } from '../common/Status';

export function Verdict({ headline, status, subtitle }: VerdictText) {
  return (
    <Column gap={spacing.xs}>
      <SplitRow>
        <AppText role="heading" variant="headline">
          {headline}
        </AppText>
        <StatusBadge {...status} />
      </SplitRow>
      <Paragraph>{subtitle}</Paragraph>
    </Column>
  );
}
