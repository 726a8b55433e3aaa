import { StyleSheet } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import { joinDetails } from '@/i18n/localizer';
import { listLegendStatuses, type MapContent } from '@/theme/conditionMap';
import { spacing } from '@/theme/tokens';
import { STATUS_TONES } from '@/theme/tones';

import { Row } from '../common/Layout';
import { StatusLabel } from '../common/Status';

/** Explains the colors on the map, and gives the spare, which the map does not draw. */
export function MapLegend({ content }: { content: MapContent }) {
  const { t, formatDepth } = useLocalizer();
  const spare = content.tires?.find((tire) => tire.position === 'spare');
  return (
    <Row wrap justify="center" gap={spacing.cardGap} style={styles.legend}>
      {listLegendStatuses(content).map((status) => (
        <StatusLabel
          key={status}
          text={t(`condition.legend.${status}`)}
          tone={STATUS_TONES[status]}
          isCompact
        />
      ))}
      {spare?.reading && (
        <StatusLabel
          text={joinDetails(t('tire.positions.spare'), formatDepth(spare.reading.minMm))}
          tone={STATUS_TONES[spare.status]}
          isCompact
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { rowGap: spacing.xs },
});
