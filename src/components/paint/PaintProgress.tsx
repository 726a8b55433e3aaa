import type { PropsWithChildren } from 'react';
import { ActivityIndicator } from 'react-native';

import { findFeaturedShot, type Shot } from '@/domain/capture/walkAround';
import type { PaintReport } from '@/domain/reports/report';
import { useLocalizer } from '@/hooks/useLocalizer';
import { usePaging } from '@/hooks/usePaging';
import { useShots } from '@/hooks/useShots';
import { describeArea } from '@/i18n/areaText';
import { describeShot } from '@/i18n/walkAroundText';
import { colors } from '@/theme/tokens';

import { AppText } from '../common/AppText';
import { Card, ListCard } from '../common/Card';
import { Row, TwoColumns } from '../common/Layout';
import { ListRow } from '../common/ListRow';
import { ProgressBar } from '../common/ProgressBar';
import { StatusLabel } from '../common/Status';
import { ShotPhoto } from '../walkAround/ShotPhoto';
import { ShotThumbnail } from '../walkAround/ShotThumbnail';

function ShotResults({ shots }: { shots: readonly Shot[] }) {
  const localizer = useLocalizer();
  const { visibleItems, hiddenCount, showMore } = usePaging(shots);
  return (
    <ListCard>
      {visibleItems.map((shot) => (
        <ListRow
          key={shot.photo.id}
          leading={<ShotThumbnail shot={shot} />}
          title={describeArea(localizer, shot.photo)}
          trailing={<StatusLabel {...describeShot(localizer, shot)} />}
        />
      ))}
      {hiddenCount > 0 && (
        <ListRow title={localizer.t('paint.showMore', { hiddenCount })} onPress={showMore} />
      )}
    </ListCard>
  );
}

/** Shows each photo's result as it arrives. The report itself is stored only after the last one. */
export function PaintProgress({ report, children }: PropsWithChildren<{ report: PaintReport }>) {
  const { t } = useLocalizer();
  const shots = useShots(report.photos.filter((photo) => photo.agingScore === null));
  const finishedShots = shots.filter(({ result }) => result.state !== 'pending');
  const featuredShot = findFeaturedShot(finishedShots) ?? shots.at(0);
  const counts = { finishedCount: finishedShots.length, count: shots.length };

  return (
    <TwoColumns
      first={
        <>
          <Card>
            <Row aria-live="polite">
              <ActivityIndicator color={colors.accent} />
              <AppText role="heading" variant="subheading">
                {t('paint.progress', counts)}
              </AppText>
            </Row>
            <ProgressBar fraction={counts.finishedCount / Math.max(1, counts.count)} />
          </Card>
          {children}
          {featuredShot && <ShotPhoto shot={featuredShot} />}
        </>
      }
      second={finishedShots.length > 0 && <ShotResults shots={finishedShots} />}
    />
  );
}
