import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { VehicleOverview } from '@/domain/condition/computeCondition';
import { radii } from '@/theme/tokens';
import { STATUS_TONES, TONE_COLORS } from '@/theme/tones';

import { CarSideView } from './CarSideView';
import { StoredPhoto } from '../common/StoredPhoto';

interface VehiclePictureProps {
  overview: VehicleOverview;
  /** Gives the picture its width. */
  style: StyleProp<ViewStyle>;
}

/** The vehicle's cover photo, or else a drawing in the color of its status. */
export function VehiclePicture({ overview: { vehicle, condition }, style }: VehiclePictureProps) {
  return (
    <View style={[styles.picture, style]}>
      {vehicle.coverPhoto ? (
        <StoredPhoto photo={vehicle.coverPhoto} />
      ) : (
        <CarSideView width="100%" color={TONE_COLORS[STATUS_TONES[condition.status]]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    aspectRatio: 3 / 2,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
  },
});
