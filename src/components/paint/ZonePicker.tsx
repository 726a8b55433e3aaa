import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';

import type { PaintSubject, Photo } from '@/domain/capture/photo';
import { BODY_ZONES, type BodyZone } from '@/domain/paint/bodyAreas';
import { MAX_PHOTOS_PER_ZONE } from '@/domain/paint/paint';
import type { PhotoRejections } from '@/services/capture/importPhoto';
import { BODY_ZONE_PATHS } from '@/theme/carShapes';
import { colors, spacing } from '@/theme/tokens';

import { Column, Row } from '../common/Layout';
import { SegmentedControl, type Segment } from '../common/SegmentedControl';
import { CarTopView } from '../garage/CarTopView';

interface ZonePickerProps {
  photos: readonly Photo<PaintSubject>[];
  rejections: PhotoRejections;
  zone: BodyZone;
  onChange: (zone: BodyZone) => void;
}

export function ZonePicker({ photos, rejections, zone, onChange }: ZonePickerProps) {
  const { t } = useTranslation();
  const segments = BODY_ZONES.map((value): Segment<BodyZone> => {
    const label = t(`paint.zones.${value}`);
    const zonePhotos = photos.filter((photo) => photo.zone === value);
    const count = zonePhotos.length;
    const tone = zonePhotos.some((photo) => rejections[photo.id]) ? 'attention' : 'fair';
    return {
      value,
      label,
      accessibilityLabel: t('paintCapture.zoneCount', {
        zone: label,
        photoCount: count,
        maxCount: MAX_PHOTOS_PER_ZONE,
      }),
      badge: count > 0 ? { count, tone } : undefined,
    };
  });

  return (
    <Row gap={spacing.cardGap}>
      <CarTopView height={98}>
        {segments.map(
          ({ value, badge }) =>
            badge && <Path key={value} d={BODY_ZONE_PATHS[value]} fill={colors.fair} />,
        )}
        <Path d={BODY_ZONE_PATHS[zone]} fill={colors.accent} />
      </CarTopView>
      <Column fill>
        <SegmentedControl
          label={t('paintCapture.zone')}
          segments={segments}
          columnCount={3}
          value={zone}
          onChange={onChange}
        />
      </Column>
    </Row>
  );
}
