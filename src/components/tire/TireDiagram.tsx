import { TIRE_POSITIONS, type TirePosition } from '@/domain/tire/tire';
import type { TireReading } from '@/domain/tire/tireReading';
import { useLocalizer } from '@/hooks/useLocalizer';
import { joinDetails } from '@/i18n/localizer';
import { describeSafety } from '@/i18n/tireText';
import { spacing } from '@/theme/tokens';
import { TONE_FILLS, type StatusText } from '@/theme/tones';

import { AppText, Caption } from '../common/AppText';
import { Figure } from '../common/Figure';
import { Column, Row } from '../common/Layout';
import { StatusLabel } from '../common/Status';
import { CarTopView } from '../garage/CarTopView';

interface TireLabel {
  position: TirePosition;
  depthMm: number | null;
  status: StatusText;
  detail?: string | null;
}

/** The car from above, with a label beside each wheel. The spare shows only when it has a depth. */
export function TireLayout({ tires, carHeight }: { tires: TireLabel[]; carHeight: number }) {
  const { t, depthUnit, formatDepth, formatDepthValue, joinList } = useLocalizer();
  const findTire = (position: TirePosition) => tires.find((tire) => tire.position === position);
  const spare = findTire('spare');

  function describeTire({ position, depthMm, status, detail }: TireLabel): string {
    const depth = depthMm !== null && formatDepth(depthMm);
    return joinDetails(t(`tire.positions.${position}`), depth, status.text, detail);
  }

  function renderSide(positions: TirePosition[], side: 'left' | 'right') {
    const sideTires = positions.flatMap((position) => findTire(position) ?? []);
    return (
      <Column fill gap={spacing.lg}>
        {sideTires.map(({ position, depthMm, status, detail }) => (
          <Column key={position} gap={0} align={side === 'left' ? 'flex-start' : 'flex-end'}>
            <Caption>{t(`tire.positions.${position}`)}</Caption>
            <Row gap={spacing.xs} align="baseline">
              <AppText variant="figure">
                {depthMm === null ? '–' : formatDepthValue(depthMm)}
              </AppText>
              {depthMm !== null && <Caption>{t(`units.${depthUnit}`)}</Caption>}
            </Row>
            <StatusLabel {...status} isCompact />
            {detail ? <Caption align={side}>{detail}</Caption> : null}
          </Column>
        ))}
      </Column>
    );
  }

  return (
    <Figure label={joinList(tires.map(describeTire))}>
      <Column gap={spacing.sm}>
        <Row gap={0}>
          {renderSide(['FL', 'RL'], 'left')}
          <CarTopView
            height={carHeight}
            getWheelColor={(position) => TONE_FILLS[findTire(position)?.status.tone ?? 'neutral']}
          />
          {renderSide(['FR', 'RR'], 'right')}
        </Row>
        {spare && spare.depthMm !== null && (
          <Row justify="center">
            <StatusLabel text={describeTire(spare)} tone={spare.status.tone} isCompact />
          </Row>
        )}
      </Column>
    </Figure>
  );
}

/** Each tire's lowest depth and safety level in one report. */
export function TireDiagram(props: { readings: readonly TireReading[]; carHeight: number }) {
  const localizer = useLocalizer();
  const tires = TIRE_POSITIONS.map((position) => {
    const reading = props.readings.find((candidate) => candidate.position === position);
    return {
      position,
      depthMm: reading?.minMm ?? null,
      status: describeSafety(localizer, reading),
    };
  });
  return <TireLayout tires={tires} carHeight={props.carHeight} />;
}
