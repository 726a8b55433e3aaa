import { useContext } from 'react';

import { compareVehicles } from '@/domain/comparison/comparison';
import type { OverviewWithNotes } from '@/domain/price/cost';
import { useWindowClass } from '@/hooks/useLayout';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeComparisonVerdict } from '@/i18n/comparisonText';
import { spacing } from '@/theme/tokens';

import { CandidateCard } from './CandidateCard';
import { ComparisonTable } from './ComparisonTable';
import { AppText, DIAGRAM_FONT_SCALE, MaxFontScaleContext, Paragraph } from '../common/AppText';
import { Column, Row } from '../common/Layout';

interface ComparisonSummaryProps {
  overviews: readonly OverviewWithNotes[];
  isInteractive: boolean;
}

/** The verdict, the vehicles and the table, for the screen and for the shared image. */
export function ComparisonSummary({ overviews, isInteractive }: ComparisonSummaryProps) {
  const localizer = useLocalizer();
  const { isNarrow } = useWindowClass();
  const maxFontScale = Math.min(useContext(MaxFontScaleContext), DIAGRAM_FONT_SCALE);
  const verdict = compareVehicles(overviews);
  const { headline, reason } = describeComparisonVerdict(localizer, verdict, overviews.length);
  return (
    <Column>
      <Column gap={2}>
        <AppText role="heading" variant={isNarrow ? 'heading' : 'headline'}>
          {headline}
        </AppText>
        <Paragraph>{reason}</Paragraph>
      </Column>
      <MaxFontScaleContext value={maxFontScale}>
        <Row gap={spacing.sm} align="stretch">
          {overviews.map((overview) => (
            <CandidateCard
              key={overview.vehicle.id}
              overview={overview}
              isLeader={verdict.kind === 'leastWork' && verdict.leader === overview}
              isInteractive={isInteractive}
            />
          ))}
        </Row>
      </MaxFontScaleContext>
      <ComparisonTable overviews={overviews} />
    </Column>
  );
}
