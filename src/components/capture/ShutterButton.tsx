import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, radii } from '@/theme/tokens';

import { Touchable } from '../common/Touchable';

interface ShutterButtonProps {
  label: string;
  kind: 'photo' | 'record' | 'stop';
  disabled?: boolean;
  onPress: () => unknown;
}

export function ShutterButton({ label, kind, ...props }: ShutterButtonProps) {
  return (
    <Touchable aria-label={label} {...props} style={styles.ring}>
      {(isPending) =>
        isPending ? <ActivityIndicator color={colors.text} /> : <View style={styles[kind]} />
      }
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderRadius: radii.pill,
    borderColor: colors.text,
  },
  photo: { width: 56, height: 56, borderRadius: radii.pill, backgroundColor: colors.text },
  record: { width: 56, height: 56, borderRadius: radii.pill, backgroundColor: colors.urgentFill },
  stop: { width: 28, height: 28, borderRadius: radii.small, backgroundColor: colors.urgentFill },
});
