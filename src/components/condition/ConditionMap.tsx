import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { Point } from '@/domain/common/geometry';
import type { TireCondition } from '@/domain/condition/tireCondition';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeArea } from '@/i18n/areaText';
import { describeMap } from '@/i18n/conditionText';
import { joinDetails } from '@/i18n/localizer';
import {
  getDepthLabelCenter,
  getMapBounds,
  type MapContent,
  type MapPin,
} from '@/theme/conditionMap';
import { sizes } from '@/theme/tokens';

import { MapDrawing } from './MapDrawing';
import { PinNumber } from './PinNumber';
import { AppText, Caption, MaxFontScaleContext } from '../common/AppText';
import { Figure } from '../common/Figure';
import { Touchable } from '../common/Touchable';

const MAX_MAP_HEIGHT = 250;

interface ConditionMapProps {
  content: MapContent;
  pins: readonly MapPin[];
  /** Without it the pins are not controls, as in a shared image. */
  onSelectPin?: (pin: MapPin) => void;
}

function DepthLabel({ tire: { reading } }: { tire: TireCondition }) {
  const { t, depthUnit, formatDepthValue } = useLocalizer();
  return (
    <MaxFontScaleContext value={1}>
      <AppText variant="bodyStrong">{reading ? formatDepthValue(reading.minMm) : '–'}</AppText>
      {reading && <Caption numberOfLines={1}>{t(`units.${depthUnit}`)}</Caption>}
    </MaxFontScaleContext>
  );
}

/** The unfolded car, with its panels and wheels colored by status. */
export function ConditionMap({ content, pins, onSelectPin }: ConditionMapProps) {
  const localizer = useLocalizer();
  const { t, joinList } = localizer;
  const bounds = getMapBounds(content);
  const aspectRatio = bounds.width / bounds.height;
  const getOffset = ({ x, y }: Point): ViewStyle => ({
    left: `${(100 * (x - bounds.x)) / bounds.width}%`,
    top: `${(100 * y) / bounds.height}%`,
  });

  function renderPin(pin: MapPin) {
    const style = [styles.anchor, getOffset(pin)];
    const number = <PinNumber number={pin.number} />;
    if (!onSelectPin) {
      return (
        <View key={pin.number} aria-hidden style={style}>
          {number}
        </View>
      );
    }
    const kinds = pin.defects.map(({ subject }) => t(`paint.kinds.${subject.kind}`));
    const label = joinDetails(
      String(pin.number),
      describeArea(localizer, pin.defects[0].subject),
      joinList(kinds),
    );
    return (
      <Touchable key={pin.number} aria-label={label} onPress={() => onSelectPin(pin)} style={style}>
        {number}
      </Touchable>
    );
  }

  return (
    <View style={[styles.map, { aspectRatio, maxWidth: MAX_MAP_HEIGHT * aspectRatio }]}>
      <Figure label={describeMap(localizer, content)} style={StyleSheet.absoluteFill}>
        <MapDrawing content={content} />
        {content.tires?.map(
          (tire) =>
            tire.position !== 'spare' && (
              <View
                key={tire.position}
                style={[styles.anchor, getOffset(getDepthLabelCenter(tire.position))]}
              >
                <DepthLabel tire={tire} />
              </View>
            ),
        )}
      </Figure>
      {pins.map(renderPin)}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { width: '100%', alignSelf: 'center' },
  anchor: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginLeft: -sizes.touchTarget / 2,
    marginTop: -sizes.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
