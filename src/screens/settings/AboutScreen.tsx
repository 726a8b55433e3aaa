import { useTranslation } from 'react-i18next';

import { AppText, Caption, Paragraph } from '@/components/common/AppText';
import { Card, CardTitle } from '@/components/common/Card';
import { DisclaimerBar } from '@/components/common/DisclaimerBar';
import { SectionHeader, StackHeader } from '@/components/common/Headers';
import { CHECK_ICONS } from '@/components/common/Icon';
import { Column, Divider, Grid } from '@/components/common/Layout';
import { Screen } from '@/components/common/Screen';
import { CarSideView } from '@/components/garage/CarSideView';
import { AccuracyFigures } from '@/components/settings/AccuracyFigures';
import { ShareErrorLogButton } from '@/components/settings/ShareErrorLogButton';
import { CHECK_TYPES } from '@/domain/common/check';
import { colors, spacing } from '@/theme/tokens';

import { version } from '../../../package.json';

const CREDITS = ['engine', 'paint', 'tire', 'models', 'software'] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('about.title')} />} bottomBar={<DisclaimerBar />}>
      <Column gap={spacing.xs} align="center">
        <CarSideView width={180} color={colors.accent} />
        <Paragraph>{t('about.version', { version })}</Paragraph>
      </Column>
      <SectionHeader title={t('about.accuracyTitle')} />
      <Paragraph>{t('about.method')}</Paragraph>
      <Grid>
        {CHECK_TYPES.map((type) => (
          <Card key={type}>
            <CardTitle icon={CHECK_ICONS[type]} title={t(`checks.${type}`)} />
            <AccuracyFigures type={type} />
            <Divider />
            <Paragraph>{t(`about.limits.${type}`)}</Paragraph>
          </Card>
        ))}
        <Card>
          <CardTitle icon="heart-outline" title={t('about.creditsTitle')} />
          {CREDITS.map((credit) => (
            <Column key={credit} gap={2}>
              <AppText variant="smallStrong">{t(`about.credits.${credit}.title`)}</AppText>
              <Caption>{t(`about.credits.${credit}.text`)}</Caption>
            </Column>
          ))}
        </Card>
        <Card>
          <CardTitle icon="bug-outline" title={t('errorLog.title')} />
          <Paragraph>{t('errorLog.description')}</Paragraph>
          <ShareErrorLogButton />
          <Caption>{t('errorLog.privacy')}</Caption>
        </Card>
      </Grid>
    </Screen>
  );
}
