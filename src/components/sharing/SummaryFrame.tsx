import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { joinDetails } from '@/i18n/localizer';
import type { VerdictText } from '@/i18n/reportText';
import { backgroundGradient, colors, spacing } from '@/theme/tokens';

import { AppText, MaxFontScaleContext, Paragraph } from '../common/AppText';
import { Card } from '../common/Card';
import { Column, SplitRow } from '../common/Layout';
import { StatusBadge } from '../common/Status';

/** Fixed, because tall snapshots come out blank. */
const CARD_SIZE = { width: 312, height: 468 };

interface SummaryFrameProps extends PropsWithChildren {
  title: string;
  verdict: VerdictText;
  note?: string | null;
}

/** What every shared image has around its evidence. */
export function SummaryFrame({ title, verdict, note, children }: SummaryFrameProps) {
  const { t } = useTranslation();
  return (
    <MaxFontScaleContext value={1}>
      <LinearGradient {...backgroundGradient} style={styles.card}>
        <SplitRow>
          <AppText variant="captionStrong" color={colors.accent}>
            {joinDetails(t('common.appName'), title)}
          </AppText>
          <StatusBadge {...verdict.status} />
        </SplitRow>
        <Column gap={0}>
          <AppText variant="heading" numberOfLines={2}>
            {verdict.headline}
          </AppText>
          <Paragraph variant="caption" numberOfLines={2}>
            {verdict.subtitle}
          </Paragraph>
        </Column>
        <Card style={styles.evidence}>{children}</Card>
        <Column gap={spacing.xs}>
          {note ? (
            <AppText variant="captionStrong" numberOfLines={2}>
              {t('formats.labelAndText', { label: t('report.note'), text: note })}
            </AppText>
          ) : null}
          <AppText variant="caption">{t('common.shortDisclaimer')}</AppText>
        </Column>
      </LinearGradient>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  card: { ...CARD_SIZE, gap: spacing.sm, padding: spacing.md },
  evidence: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    overflow: 'hidden',
    padding: spacing.cardGap,
  },
});
