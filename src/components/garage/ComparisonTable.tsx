import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { COMPARISON_ROWS, findBestInRow, type ComparisonRow } from '@/domain/comparison/comparison';
import type { OverviewWithNotes } from '@/domain/price/cost';
import { useWindowClass } from '@/hooks/useLayout';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeComparisonCell } from '@/i18n/comparisonText';
import { joinDetails } from '@/i18n/localizer';
import { colors, radii, spacing } from '@/theme/tokens';

import { AppText, Caption } from '../common/AppText';
import { Card } from '../common/Card';
import { Column, Divider, Row } from '../common/Layout';
import { StatusLabel } from '../common/Status';

interface CellProps {
  row: ComparisonRow;
  overview: OverviewWithNotes;
  isBest: boolean;
  /** Set when a column is too narrow for the regular type sizes. */
  isDense: boolean;
}

function Cell({ row, overview, isBest, isDense }: CellProps) {
  const localizer = useLocalizer();
  const { hasLargeText } = useWindowClass();
  const { nickname, askingPrice } = overview.vehicle;
  const { text, tone, details } = describeComparisonCell(localizer, row, overview);
  const [amountVariant, textVariant] = isDense
    ? (['smallStrong', 'captionStrong'] as const)
    : (['subheading', 'smallStrong'] as const);
  const isAmount = row === 'price' && askingPrice !== null;
  return (
    <Column
      accessible
      aria-label={joinDetails(nickname, text, ...details, isBest && localizer.t('compare.best'))}
      fill={!hasLargeText}
      gap={0}
      style={[styles.cell, isBest && styles.best]}
    >
      {hasLargeText && <Caption>{nickname}</Caption>}
      {tone ? (
        <StatusLabel text={text} tone={tone} isCompact={isDense} />
      ) : (
        <AppText variant={isAmount ? amountVariant : textVariant}>{text}</AppText>
      )}
      {details.map((detail) => (
        <Caption key={detail}>{detail}</Caption>
      ))}
    </Column>
  );
}

export function ComparisonTable({ overviews }: { overviews: readonly OverviewWithNotes[] }) {
  const { t } = useLocalizer();
  const { hasLargeText, isNarrow, isWide } = useWindowClass();
  const isDense = overviews.length > 2 && !isWide;

  return (
    <Card style={styles.card}>
      {COMPARISON_ROWS.map((row) => {
        const bestOverviews = findBestInRow(row, overviews);
        return (
          <Fragment key={row}>
            <Column gap={2}>
              <Caption style={styles.label}>{t(`compare.rows.${row}`)}</Caption>
              <Column gap={isNarrow ? 2 : spacing.sm} style={!hasLargeText && styles.columns}>
                {overviews.map((overview) => (
                  <Cell
                    key={overview.vehicle.id}
                    row={row}
                    overview={overview}
                    isBest={bestOverviews.includes(overview)}
                    isDense={isDense}
                  />
                ))}
              </Column>
            </Column>
            <Divider />
          </Fragment>
        );
      })}
      <Row aria-hidden style={styles.label}>
        <Column style={[styles.swatch, styles.best]} />
        <Caption>{t('compare.best')}</Caption>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: 6, paddingVertical: spacing.cardGap },
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
  label: { paddingHorizontal: 7 },
  cell: {
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: radii.small,
    borderColor: 'transparent',
  },
  best: { borderColor: `${colors.accent}80`, backgroundColor: colors.card },
  swatch: { width: 22, height: 14, borderWidth: 1, borderRadius: 5 },
});
