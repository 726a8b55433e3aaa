import { StyleSheet } from 'react-native';

import { TREAD_ZONES, type TreadDepths } from '@/domain/tire/tire';
import { useLocalizer } from '@/hooks/useLocalizer';
import { colors } from '@/theme/tokens';

import { AppText, Caption } from '../common/AppText';
import { Column, Row } from '../common/Layout';

/** Fills the guide frame with typed depths, inner zone on the left. */
export function GaugeValues({ depths }: { depths: TreadDepths }) {
  const { t, depthUnit, formatDepthValue } = useLocalizer();
  return (
    <Row gap={0} style={styles.values}>
      {TREAD_ZONES.map((zone) => (
        <Column key={zone} fill gap={0} align="center">
          <AppText variant="figure">{formatDepthValue(depths[`${zone}Mm`])}</AppText>
          <Caption>{t(`units.${depthUnit}`)}</Caption>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  values: { ...StyleSheet.absoluteFill, backgroundColor: colors.sheet },
});
