import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme/tokens';

import { Icon } from '../common/Icon';
import { Column, Divider } from '../common/Layout';

/** Bare grid lines, shown until there are enough reports to draw a chart. */
export function EmptyChart() {
  return (
    <View style={styles.chart}>
      <Column justify="space-between" style={StyleSheet.absoluteFill}>
        <Divider />
        <Divider />
        <Divider />
        <Divider />
      </Column>
      <Icon name="analytics-outline" size={40} color={colors.placeholder} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { alignSelf: 'stretch', height: 64, alignItems: 'center', justifyContent: 'center' },
});
