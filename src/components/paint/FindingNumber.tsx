import { StyleSheet, View } from 'react-native';

import type { DamageKind } from '@/domain/paint/paint';
import { colors, radii } from '@/theme/tokens';
import { DAMAGE_COLORS } from '@/theme/tones';

import { AppText } from '../common/AppText';

export const FINDING_NUMBER_SIZE = 24;

export function FindingNumber({ number, kind }: { number: number; kind: DamageKind }) {
  return (
    <View style={[styles.circle, { backgroundColor: DAMAGE_COLORS[kind] }]}>
      <AppText variant="captionStrong" color={colors.onLight} allowFontScaling={false}>
        {number}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: FINDING_NUMBER_SIZE,
    height: FINDING_NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
