import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Paragraph } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ListCard } from '@/components/common/Card';
import { CHECK_ICONS, IconTile } from '@/components/common/Icon';
import { Column, Row, TwoColumns } from '@/components/common/Layout';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { CarSideView } from '@/components/garage/CarSideView';
import { LanguagePicker } from '@/components/settings/LanguagePicker';
import { CHECK_TYPES } from '@/domain/common/check';
import { useWindowClass } from '@/hooks/useLayout';
import { useChangeSettings } from '@/hooks/useSettings';
import { colors, spacing } from '@/theme/tokens';

const FEATURES = [...CHECK_TYPES, 'privacy'] as const;
const FEATURE_ICONS = { ...CHECK_ICONS, privacy: 'lock-closed-outline' } as const;

export function FirstLaunchScreen() {
  const { t } = useTranslation();
  const { isShort } = useWindowClass();
  const changeSettings = useChangeSettings();

  return (
    <Screen
      header={
        <Row justify="flex-end" style={styles.header}>
          <LanguagePicker />
        </Row>
      }
      footer={
        <>
          <Paragraph align="center">{t('common.disclaimer')}</Paragraph>
          <Button
            label={t('onboarding.accept')}
            onPress={() => changeSettings({ disclaimerAcceptedAt: Date.now() })}
          />
        </>
      }
    >
      <TwoColumns
        isCentered
        first={
          <Column gap={spacing.sm} align="center" style={styles.brand}>
            <CarSideView width={isShort ? 190 : 290} color={colors.accent} />
            <AppText role="heading" variant="display">
              {t('common.appName')}
            </AppText>
            <Paragraph variant="body" align="center">
              {t('onboarding.tagline')}
            </Paragraph>
          </Column>
        }
        second={
          <ListCard>
            {FEATURES.map((feature) => (
              <ListRow
                key={feature}
                leading={<IconTile name={FEATURE_ICONS[feature]} color={colors.accent} />}
                title={t(`onboarding.features.${feature}.title`)}
                subtitle={t(`onboarding.features.${feature}.text`)}
              />
            ))}
          </ListCard>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.cardGap },
  brand: { paddingBottom: spacing.cardGap },
});
