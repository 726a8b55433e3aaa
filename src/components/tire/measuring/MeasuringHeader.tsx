import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ManualMethod, TirePosition } from '@/domain/tire/tire';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { colors, spacing } from '@/theme/tokens';

import { MeasuringIllustration } from './MeasuringIllustration';
import { AppText, Paragraph } from '../../common/AppText';
import { BottomSheet } from '../../common/BottomSheet';
import { IconButton } from '../../common/Button';
import { Card } from '../../common/Card';
import { StackHeader } from '../../common/Headers';
import { Column, Row } from '../../common/Layout';
import { SheetPresence } from '../../common/SheetPresence';

const STEPS = ['groove', 'tool', 'result'] as const;

export function MeasuringHeader({
  position,
  method,
}: {
  position: TirePosition;
  method: ManualMethod;
}) {
  const { t } = useTranslation();
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const title = t(`measure.titles.${method}`, { position: t(`tire.positions.${position}`) });
  useAnnouncement(title);

  return (
    <>
      <StackHeader
        isClosable
        title={title}
        action={
          <IconButton
            icon="help-circle-outline"
            label={t('measure.help')}
            onPress={() => setIsHelpOpen(true)}
          />
        }
      />
      <SheetPresence>
        {isHelpOpen && (
          <BottomSheet title={t('measure.help')} onClose={() => setIsHelpOpen(false)}>
            <Card>
              <Column align="center">
                <MeasuringIllustration method={method} width={240} />
              </Column>
            </Card>
            {STEPS.map((step, index) => (
              <Row key={step} align="flex-start" gap={spacing.cardGap}>
                <AppText variant="bodyStrong" color={colors.accent} style={styles.number}>
                  {index + 1}
                </AppText>
                <Column fill>
                  <Paragraph variant="body">{t(`measure.steps.${method}.${step}`)}</Paragraph>
                </Column>
              </Row>
            ))}
          </BottomSheet>
        )}
      </SheetPresence>
    </>
  );
}

const styles = StyleSheet.create({
  number: { minWidth: 12 },
});
