import { TIRE_POSITIONS, type TirePosition } from '@/domain/tire/tire';
import type { TireReading } from '@/domain/tire/tireReading';
import { useLocalizer } from '@/hooks/useLocalizer';
import { joinDetails } from '@/i18n/localizer';
import { describeSafety } from '@/i18n/tireText';
import { spacing } from '@/theme/tokens';
import { TONE_FILLS } from '@/theme/tones';

import { AppText, Caption } from '../common/AppText';
import { Figure } from '../common/Figure';
import { Column, Row } from '../common/Layout';
import { StatusLabel } from '../common/Status';
import { CarTopView } from '../garage/CarTopView';

/** The car from above, with each tire's lowest depth and safety level. */
export function TireDiagram({
  readings,
  carHeight,
}: {
  readings: readonly TireReading[];
  carHeight: number;
}) {
  const localizer = useLocalizer();
  const { t, depthUnit, formatDepth, formatDepthValue, joinList } = localizer;
  const findReading = (position: TirePosition) =>
    readings.find((reading) => reading.position === position);
  const getSafety = (position: TirePosition) => describeSafety(localizer, findReading(position));

  function describeTire(position: TirePosition): string {
    const reading = findReading(position);
    const depth = reading && formatDepth(reading.minMm);
    return joinDetails(t(`tire.positions.${position}`), depth, getSafety(position).text);
  }

  function renderSide(positions: TirePosition[], align: 'flex-start' | 'flex-end') {
    return (
      <Column fill gap={spacing.lg}>
        {positions.map((position) => {
          const reading = findReading(position);
          return (
            <Column key={position} gap={0} align={align}>
              <Caption>{t(`tire.positions.${position}`)}</Caption>
              <Row gap={spacing.xs} align="baseline">
                <AppText variant="figure">
                  {reading ? formatDepthValue(reading.minMm) : '–'}
                </AppText>
                {reading && <Caption>{t(`units.${depthUnit}`)}</Caption>}
              </Row>
              <StatusLabel {...getSafety(position)} isCompact />
            </Column>
          );
        })}
      </Column>
    );
  }

  return (
    <Figure label={joinList(TIRE_POSITIONS.map(describeTire))}>
      <Column gap={spacing.sm}>
        <Row gap={0}>
          {renderSide(['FL', 'RL'], 'flex-start')}
          <CarTopView
            height={carHeight}
            getWheelColor={(position) => TONE_FILLS[getSafety(position).tone]}
          />
          {renderSide(['FR', 'RR'], 'flex-end')}
        </Row>
        {findReading('spare') && (
          <Row justify="center">
            <StatusLabel text={describeTire('spare')} tone={getSafety('spare').tone} isCompact />
          </Row>
        )}
      </Column>
    </Figure>
  );
}
