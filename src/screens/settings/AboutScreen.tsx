import { useTranslation } from 'react-i18next';

import { Caption, Paragraph } from '@/components/common/AppText';
import { Card, CardTitle } from '@/components/common/Card';
import { DisclaimerBar } from '@/components/common/DisclaimerBar';
import { SectionHeader, StackHeader } from '@/components/common/Headers';
import { CHECK_ICONS } from '@/components/common/Icon';
import { Column, Divider, Grid } from '@/components/common/Layout';
import { Screen } from '@/components/common/Screen';
import { CarSideView } from '@/components/garage/CarSideView';
import { AccuracyFigures } from '@/components/settings/AccuracyFigures';
import { CreditsCard } from '@/components/settings/CreditsCard';
import { ShareErrorLogButton } from '@/components/settings/ShareErrorLogButton';
import { CHECK_TYPES } from '@/domain/common/check';
import { colors, spacing } from '@/theme/tokens';

import { version } from '../../../package.json';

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
        <CreditsCard />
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
