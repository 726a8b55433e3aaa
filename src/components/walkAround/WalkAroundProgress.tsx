import { StyleSheet } from 'react-native';

import { findFeaturedShot, listCoveredPanels, type Shot } from '@/domain/capture/walkAround';
import { PANEL_AREAS } from '@/domain/paint/bodyAreas';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useWindowClass } from '@/hooks/useLayout';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { WalkAround } from '@/hooks/useWalkAround';
import { describeArea } from '@/i18n/areaText';
import { joinDetails } from '@/i18n/localizer';
import { describeShot } from '@/i18n/walkAroundText';
import { colors, sizes, spacing } from '@/theme/tokens';

import { ShotThumbnail } from './ShotThumbnail';
import { WalkAroundMap } from './WalkAroundMap';
import { AppText, Caption } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { StatusLabel } from '../common/Status';
import { Touchable } from '../common/Touchable';

const MAP_HEIGHTS = { narrow: 80, regular: 92, wide: 120 };

function FeaturedShot({ shot, onPress }: { shot: Shot; onPress: () => void }) {
  const localizer = useLocalizer();
  const status = describeShot(localizer, shot);
  const areaName = describeArea(localizer, shot.photo);
  const label = joinDetails(areaName, status.text);
  useAnnouncement(shot.result.state !== 'pending' && label);
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.shot}>
      <ShotThumbnail shot={shot} />
      <Column fill gap={0}>
        <StatusLabel {...status} />
        <Caption numberOfLines={1}>{areaName}</Caption>
      </Column>
    </Touchable>
  );
}

interface WalkAroundProgressProps {
  walk: WalkAround;
  shots: readonly Shot[];
  onOpenPanels: () => void;
  onOpenShot: (shot: Shot) => void;
}

/** The small map, how far the user has come, and the latest finding. */
export function WalkAroundProgress({
  walk,
  shots,
  onOpenPanels,
  onOpenShot,
}: WalkAroundProgressProps) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { isNarrow, isWide } = useWindowClass();
  const mapHeight = MAP_HEIGHTS[isWide ? 'wide' : isNarrow ? 'narrow' : 'regular'];
  const featuredShot = findFeaturedShot(shots);
  const counts = { coveredCount: listCoveredPanels(shots).length, totalCount: PANEL_AREAS.length };
  const title = walk.isGuided ? t('walkAround.progress', counts) : t('walkAround.anotherLook');

  function describeNextStep(): string {
    if (!walk.isGuided) return t('walkAround.staysOnArea');
    if (walk.nextPanel) {
      return t('walkAround.next', { area: describeArea(localizer, walk.nextPanel) });
    }
    return t(walk.isAreaCovered ? 'walkAround.finished' : 'walkAround.lastPanel');
  }

  return (
    <Row gap={spacing.cardGap}>
      <Touchable aria-label={t('walkAround.choosePanel')} onPress={onOpenPanels}>
        <WalkAroundMap shots={shots} selectedArea={walk.area} height={mapHeight} />
      </Touchable>
      <Column fill gap={2}>
        <Touchable
          aria-label={joinDetails(title, describeNextStep())}
          onPress={onOpenPanels}
          style={styles.progress}
        >
          <Row gap={spacing.xs}>
            <AppText variant="bodyStrong" numberOfLines={1}>
              {title}
            </AppText>
            <Icon name="chevron-forward" size={16} color={colors.textMuted} />
          </Row>
          <Caption numberOfLines={1}>{describeNextStep()}</Caption>
        </Touchable>
        {featuredShot ? (
          <FeaturedShot shot={featuredShot} onPress={() => onOpenShot(featuredShot)} />
        ) : (
          <Column justify="center" style={styles.tip}>
            <Caption numberOfLines={2}>{t('walkAround.tip')}</Caption>
          </Column>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  progress: { justifyContent: 'center' },
  shot: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  tip: { minHeight: sizes.touchTarget },
});
