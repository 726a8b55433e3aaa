import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/theme/tokens';

import { AppText, MaxFontScaleContext } from '../common/AppText';

export function PinNumber({ number }: { number: number }) {
  return (
    <View style={styles.pin}>
      <MaxFontScaleContext value={1}>
        <AppText variant="captionStrong">{number}</AppText>
      </MaxFontScaleContext>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    width: 21,
    height: 21,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radii.pill,
    borderColor: colors.attention,
    backgroundColor: colors.onLight,
  },
});
