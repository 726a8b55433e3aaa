import { StyleSheet } from 'react-native';

import { sortByProbability, type EngineFinding } from '@/domain/engine/engine';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeSeverity } from '@/i18n/engineText';
import { spacing } from '@/theme/tokens';
import { TONE_FILLS } from '@/theme/tones';

import { AppText } from '../common/AppText';
import { Column, Row, SplitRow } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';
import { StatusLabel } from '../common/Status';

interface ProbabilityListProps {
  findings: readonly EngineFinding[];
  /** Leaves out the bars. */
  isCompact?: boolean;
}

export function ProbabilityList({ findings, isCompact }: ProbabilityListProps) {
  const localizer = useLocalizer();
  return (
    <Column role="list" gap={isCompact ? 0 : spacing.cardGap}>
      {sortByProbability(findings).map(({ issue, probability, severity }) => {
        const status = describeSeverity(localizer, severity);
        return (
          <Column key={issue} accessible role="listitem" gap={spacing.xs}>
            <SplitRow>
              <AppText variant="smallStrong">{localizer.t(`engine.issues.${issue}.name`)}</AppText>
              <Row>
                <StatusLabel {...status} isCompact />
                <AppText variant="smallStrong" align="right" style={styles.percent}>
                  {localizer.formatPercent(probability)}
                </AppText>
              </Row>
            </SplitRow>
            {!isCompact && <ProgressBar fraction={probability} color={TONE_FILLS[status.tone]} />}
          </Column>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  percent: { minWidth: 34 },
});
