import { rollup } from 'd3-array';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useWindowClass } from '@/hooks/useLayout';
import { useLocalizer } from '@/hooks/useLocalizer';
import { joinDetails } from '@/i18n/localizer';
import type { RecordKind, RecordLabel, SkipReason } from '@/services/backup/mergeLog';
import type { RestoreResult } from '@/services/backup/restoreBackup';
import { colors, spacing } from '@/theme/tokens';

import { AppText, Caption } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { Card, ListCard } from '../common/Card';
import { CHECK_ICONS, IconTile, type IconName } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Status';

const OUTCOMES = ['added', 'updated', 'skipped'] as const;
type Outcome = (typeof OUTCOMES)[number];

const OUTCOME_COLORS = { added: colors.accent, updated: colors.fair, skipped: colors.attention };
const MAX_LISTED_COUNT = 30;

/** In display order. */
const KIND_ICONS: Record<RecordKind, IconName> = {
  vehicle: 'car-outline',
  engineReport: CHECK_ICONS.engine,
  paintReport: CHECK_ICONS.paint,
  tireReport: CHECK_ICONS.tire,
  inspection: 'clipboard-outline',
  checklistAnswer: 'checkbox-outline',
  tireChange: 'sync-outline',
  tireSet: 'albums-outline',
  tire: 'calendar-outline',
  defectResolution: 'construct-outline',
  defectNote: 'pricetag-outline',
  draft: 'create-outline',
};

function Totals({ result }: { result: RestoreResult }) {
  const { t } = useTranslation();
  const { hasLargeText } = useWindowClass();
  const Container = hasLargeText ? Column : Row;
  return (
    <Container align="stretch" gap={spacing.sm}>
      {OUTCOMES.map((outcome) => {
        const count = result[outcome].length;
        const label = t(`backup.outcomes.${outcome}`);
        return (
          <Card
            key={outcome}
            accessible
            role="group"
            aria-label={t('formats.labelAndText', { label, text: count })}
            style={[styles.total, !hasLargeText && styles.equalWidth]}
          >
            <AppText
              variant="figure"
              color={count > 0 ? OUTCOME_COLORS[outcome] : colors.textMuted}
            >
              {count}
            </AppText>
            <Caption>{label}</Caption>
          </Card>
        );
      })}
    </Container>
  );
}

function Section({ outcome, children }: PropsWithChildren<{ outcome: Outcome }>) {
  const { t } = useTranslation();
  return (
    <Column gap={spacing.sm}>
      <AppText role="heading" variant="bodyStrong">
        {t(`backup.outcomes.${outcome}`)}
      </AppText>
      <ListCard>{children}</ListCard>
    </Column>
  );
}

/** A new phone gains every record, so these are counted by kind. */
function AddedSection({ result }: { result: RestoreResult }) {
  const { t } = useTranslation();
  if (result.added.length === 0) return null;
  const countsByKind = rollup(
    result.added,
    (records) => records.length,
    (record) => record.kind,
  );
  const kinds = (Object.keys(KIND_ICONS) as RecordKind[]).filter((kind) => countsByKind.has(kind));
  return (
    <Section outcome="added">
      {kinds.map((kind) => (
        <ListRow
          key={kind}
          leading={<IconTile name={KIND_ICONS[kind]} color={OUTCOME_COLORS.added} />}
          title={t(`backup.kindCounts.${kind}`, { count: countsByKind.get(kind) })}
        />
      ))}
    </Section>
  );
}

function RecordSection({ result, outcome }: { result: RestoreResult; outcome: Outcome }) {
  const { t, formatDate } = useLocalizer();
  const records: (RecordLabel & { reason?: SkipReason })[] = result[outcome];
  if (records.length === 0) return null;
  const unlistedCount = records.length - MAX_LISTED_COUNT;
  return (
    <Section outcome={outcome}>
      {records.slice(0, MAX_LISTED_COUNT).map(({ kind, vehicleId, recordedAt, reason }, index) => {
        const source = joinDetails(
          result.nicknamesByVehicleId[vehicleId],
          recordedAt !== null && formatDate(recordedAt),
        );
        return (
          <ListRow
            key={index}
            leading={<IconTile name={KIND_ICONS[kind]} color={OUTCOME_COLORS[outcome]} />}
            title={t(`backup.kinds.${kind}`)}
            subtitle={reason ? `${source}\n${t(`backup.skipReasons.${reason}`)}` : source}
          />
        );
      })}
      {unlistedCount > 0 && <ListRow title={t('backup.unlisted', { unlistedCount })} />}
    </Section>
  );
}

export function RestoreResultSheet(props: { result: RestoreResult; onClose: () => void }) {
  const { result, onClose } = props;
  const { t } = useTranslation();
  const hasDifferences = OUTCOMES.some((outcome) => result[outcome].length > 0);
  return (
    <BottomSheet
      title={t('backup.restoredTitle')}
      onClose={onClose}
      footer={<Button label={t('backup.done')} onPress={onClose} />}
    >
      {hasDifferences ? (
        <Totals result={result} />
      ) : (
        <Notice tone="ok" text={t('backup.upToDate')} />
      )}
      {result.missingFileCount > 0 && (
        <Notice
          tone="attention"
          title={t('backup.missingFiles', { count: result.missingFileCount })}
          text={t('backup.missingFilesHint')}
        />
      )}
      <RecordSection result={result} outcome="skipped" />
      <RecordSection result={result} outcome="updated" />
      <AddedSection result={result} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  total: {
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.cardGap,
  },
  equalWidth: { flex: 1 },
});
