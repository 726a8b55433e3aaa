import { StyleSheet } from 'react-native';

import { sortByProbability, type EngineFinding } from '@/domain/engine/engine';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeSeverity, describeFaultSound } from '@/i18n/engineText';
import { colors, spacing } from '@/theme/tokens';
import { TONE_FILLS } from '@/theme/tones';

import { AppText, Caption, Paragraph } from '../common/AppText';
import { Column, Divider, Row, SplitRow } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';
import { StatusLabel } from '../common/Status';

interface FindingProps {
  finding: EngineFinding;
  /** Leaves out the bar and the explanation. */
  isCompact?: boolean;
}

function DetectedFault({ finding, isCompact }: FindingProps) {
  const localizer = useLocalizer();
  const { issue, probability, severity } = finding;
  const status = describeSeverity(localizer, severity);
  const variant = isCompact ? 'smallStrong' : 'bodyStrong';
  return (
    <Column accessible role="listitem" gap={spacing.sm}>
      <SplitRow>
        <AppText variant={variant}>{localizer.t(`engine.issues.${issue}.name`)}</AppText>
        <Row>
          <StatusLabel {...status} isCompact={isCompact} />
          <AppText variant={variant} align="right" style={styles.percent}>
            {localizer.formatPercent(probability)}
          </AppText>
        </Row>
      </SplitRow>
      {!isCompact && (
        <>
          <ProgressBar fraction={probability} color={TONE_FILLS[status.tone]} />
          {describeFaultSound(localizer, finding).map(({ label, text }) => (
            <Column key={label} gap={0}>
              <Caption>{label}</Caption>
              <Paragraph>{text}</Paragraph>
            </Column>
          ))}
          <Divider />
        </>
      )}
    </Column>
  );
}

/** Has no status color: that a fault was not detected does not show that it is absent. */
function UndetectedFault({ finding: { issue, probability, severity } }: FindingProps) {
  const localizer = useLocalizer();
  return (
    <Column accessible role="listitem">
      <SplitRow>
        <Paragraph>{localizer.t(`engine.issues.${issue}.name`)}</Paragraph>
        <Row>
          <Paragraph color={colors.textMuted}>
            {describeSeverity(localizer, severity).text}
          </Paragraph>
          <Paragraph align="right" style={styles.percent}>
            {localizer.formatPercent(probability)}
          </Paragraph>
        </Row>
      </SplitRow>
    </Column>
  );
}

interface ProbabilityListProps extends Pick<FindingProps, 'isCompact'> {
  findings: readonly EngineFinding[];
}

export function ProbabilityList({ findings, isCompact }: ProbabilityListProps) {
  return (
    <Column role="list" gap={isCompact ? 0 : spacing.sm}>
      {sortByProbability(findings).map((finding) =>
        finding.severity === 'none' ? (
          <UndetectedFault key={finding.issue} finding={finding} />
        ) : (
          <DetectedFault key={finding.issue} finding={finding} isCompact={isCompact} />
        ),
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  percent: { minWidth: 36 },
});
