import { StyleSheet } from 'react-native';

import { TREAD_ZONES } from '@/domain/tire/tire';
import type { ManualMeasurement, PhotoMeasurement } from '@/domain/tire/tireReading';
import { useWindowClass } from '@/hooks/useLayout';
import { useLocalizer } from '@/hooks/useLocalizer';
import { joinDetails } from '@/i18n/localizer';
import { colors, spacing } from '@/theme/tokens';

import { MeasuringIllustration } from './measuring/MeasuringIllustration';
import { AppText, Caption } from '../common/AppText';
import { Column, Row } from '../common/Layout';

interface FrameReadingProps {
  measurement: ManualMeasurement | PhotoMeasurement;
  note?: string;
}

/** Fills the guide frame with the depths that a tire already has. */
export function FrameReading({ measurement, note }: FrameReadingProps) {
  const { t, depthUnit, formatDepthValue } = useLocalizer();
  const { isShort } = useWindowClass();
  const { minMm, profile, measurementMethod } = measurement;
  const depths = profile
    ? TREAD_ZONES.map((zone) => ({ label: t(`tire.zones.${zone}`), depthMm: profile[`${zone}Mm`] }))
    : [{ label: t('measure.depth'), depthMm: minMm }];

  return (
    <Column justify="center" style={styles.values}>
      {measurementMethod !== 'photo' && !isShort && (
        <Column align="center">
          <MeasuringIllustration method={measurementMethod} width={160} />
        </Column>
      )}
      <Row gap={0}>
        {depths.map(({ label, depthMm }) => (
          <Column key={label} fill gap={0} align="center">
            <Caption>{label}</Caption>
            <AppText variant="display">{formatDepthValue(depthMm)}</AppText>
            <Caption>{t(`units.${depthUnit}`)}</Caption>
          </Column>
        ))}
      </Row>
      <Caption align="center">{joinDetails(t(`tire.methods.${measurementMethod}`), note)}</Caption>
    </Column>
  );
}

const styles = StyleSheet.create({
  values: { ...StyleSheet.absoluteFill, padding: spacing.xs, backgroundColor: colors.sheet },
});
