import { useTranslation } from 'react-i18next';

import { findTireItems, type Draft } from '@/domain/capture/draft';
import { TIRE_POSITIONS, type TirePosition } from '@/domain/tire/tire';
import { joinDetails } from '@/i18n/localizer';
import type { PhotoRejections } from '@/services/capture/importPhoto';
import { colors, spacing } from '@/theme/tokens';
import { TONE_FILLS } from '@/theme/tones';

import { Paragraph } from '../common/AppText';
import { Column, Row } from '../common/Layout';
import { SegmentedControl, type Segment } from '../common/SegmentedControl';
import { StatusLabel } from '../common/Status';
import { CarTopView } from '../garage/CarTopView';

const VIEWPOINTS = { FL: 'front', FR: 'front', RL: 'rear', RR: 'rear', spare: 'spare' } as const;

interface PositionPickerProps {
  draft: Draft;
  rejections: PhotoRejections;
  position: TirePosition;
  onChange: (position: TirePosition) => void;
}

export function PositionPicker({ draft, rejections, position, onChange }: PositionPickerProps) {
  const { t } = useTranslation();

  function describeRejection(value: TirePosition): string | undefined {
    const { photo } = findTireItems(draft, value);
    const errorCode = photo && rejections[photo.id];
    return errorCode && joinDetails(t(`tire.positions.${value}`), t(`errors.${errorCode}.title`));
  }

  function createSegment(value: TirePosition): Segment<TirePosition> {
    const name = t(`tire.positions.${value}`);
    const segment = { value, label: t(`tire.shortPositions.${value}`), accessibilityLabel: name };
    const rejection = describeRejection(value);
    if (rejection) {
      return {
        ...segment,
        accessibilityLabel: rejection,
        badge: { icon: 'alert', tone: 'attention' },
      };
    }
    if (!findTireItems(draft, value).isFilled) return segment;
    const accessibilityLabel = joinDetails(name, t('tireCapture.added'));
    return { ...segment, accessibilityLabel, badge: { icon: 'checkmark', tone: 'fair' } };
  }

  function getWheelColor(value: TirePosition): string {
    if (value === position) return colors.accent;
    return TONE_FILLS[createSegment(value).badge?.tone ?? 'neutral'];
  }

  const rejection = TIRE_POSITIONS.map(describeRejection).find(Boolean);
  return (
    <Row>
      <CarTopView height={78} getWheelColor={getWheelColor} />
      <Column fill gap={spacing.sm} aria-live="polite">
        {rejection ? (
          <StatusLabel text={rejection} tone="attention" isCompact />
        ) : (
          <Paragraph variant="caption">
            {t(`tireCapture.viewpoints.${VIEWPOINTS[position]}`)}
          </Paragraph>
        )}
        <SegmentedControl
          isDense
          label={t('tireCapture.position')}
          segments={TIRE_POSITIONS.map(createSegment)}
          value={position}
          onChange={onChange}
        />
      </Column>
    </Row>
  );
}
