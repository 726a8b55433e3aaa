import { StyleSheet, View } from 'react-native';

import {
  findFeaturedShot,
  listAreaShots,
  listCoveringShots,
  type Shot,
} from '@/domain/capture/walkAround';
import { BODY_AREAS, isSameArea, type BodyArea } from '@/domain/paint/bodyAreas';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeArea } from '@/i18n/areaText';
import { joinDetails } from '@/i18n/localizer';
import { describeShot } from '@/i18n/walkAroundText';
import { colors, sizes, spacing } from '@/theme/tokens';
import type { StatusText } from '@/theme/tones';

import { ShotThumbnail } from './ShotThumbnail';
import { WalkAroundMap } from './WalkAroundMap';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { ListCard } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column } from '../common/Layout';
import { StatusLabel } from '../common/Status';
import { Touchable } from '../common/Touchable';

const MAP_HEIGHT = 140;

interface AreaSheetProps {
  title: string;
  shots: readonly Shot[];
  selectedArea: BodyArea;
  isAreaDisabled?: (area: BodyArea) => boolean;
  onSelect: (area: BodyArea) => void;
  onClose: () => void;
}

/** Lists the panels in walking order, and then both whole sides. */
export function AreaSheet(props: AreaSheetProps) {
  const { shots, selectedArea, onClose } = props;
  const localizer = useLocalizer();

  function describeStatus(area: BodyArea, shot: Shot | undefined): StatusText {
    if (shot) return describeShot(localizer, shot);
    const isInSidePhoto = area.panel !== null && listCoveringShots(shots, area).length > 0;
    const text = localizer.t(isInSidePhoto ? 'walkAround.inSidePhoto' : 'walkAround.noPhoto');
    return { text, tone: 'neutral' };
  }

  function renderOption(area: BodyArea) {
    const name = describeArea(localizer, area);
    const shot = findFeaturedShot(listAreaShots(shots, area));
    const status = describeStatus(area, shot);
    const isSelected = isSameArea(area, selectedArea);
    return (
      <Touchable
        key={name}
        role="radio"
        aria-label={joinDetails(name, status.text)}
        aria-checked={isSelected}
        disabled={props.isAreaDisabled?.(area)}
        onPress={() => {
          props.onSelect(area);
          onClose();
        }}
        style={styles.option}
      >
        <Column fill gap={2}>
          <AppText variant="bodyStrong" color={isSelected ? colors.accent : colors.text}>
            {name}
          </AppText>
          <StatusLabel {...status} isCompact />
        </Column>
        {shot && <ShotThumbnail shot={shot} />}
        <Icon
          name={isSelected ? 'radio-button-on' : 'radio-button-off'}
          size={24}
          color={isSelected ? colors.accent : colors.textMuted}
        />
      </Touchable>
    );
  }

  return (
    <BottomSheet title={props.title} onClose={onClose}>
      <Column align="center">
        <WalkAroundMap shots={shots} selectedArea={selectedArea} height={MAP_HEIGHT} />
      </Column>
      <View role="radiogroup" aria-label={props.title}>
        <ListCard>{BODY_AREAS.map(renderOption)}</ListCard>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.cardGap,
    paddingVertical: spacing.sm,
  },
});
