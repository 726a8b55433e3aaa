import type { StoredImage } from '@/domain/capture/photo';
import type { PaintDetection } from '@/domain/paint/paint';
import { useLocalizer } from '@/hooks/useLocalizer';
import { spacing } from '@/theme/tokens';

import { Caption } from '../common/AppText';
import { Column, Row } from '../common/Layout';
import { MarkedPhoto } from '../condition/MarkedPhoto';

interface DatedPhoto {
  photo: StoredImage & { capturedAt: number };
  finding?: Pick<PaintDetection, 'box' | 'kind'>;
}

/** Two photos of one area, side by side with their dates. */
export function BeforeAndAfter({ earlier, later }: { earlier: DatedPhoto; later: DatedPhoto }) {
  const { t, formatRelativeDate } = useLocalizer();
  const renderPhoto = (key: 'earlier' | 'later', view: DatedPhoto) => {
    const label = t(`paint.comparison.${key}`, { date: formatRelativeDate(view.photo.capturedAt) });
    return (
      <Column fill gap={spacing.xs}>
        <MarkedPhoto {...view} label={label} />
        <Caption aria-hidden>{label}</Caption>
      </Column>
    );
  };
  return (
    <Row align="flex-start">
      {renderPhoto('earlier', earlier)}
      {renderPhoto('later', later)}
    </Row>
  );
}
