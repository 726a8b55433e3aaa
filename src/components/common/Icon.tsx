import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';

import type { CheckType } from '@/domain/common/check';
import { colors, radii } from '@/theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

export const CHECK_ICONS: Record<CheckType, IconName> = {
  engine: 'pulse-outline',
  paint: 'color-palette-outline',
  tire: 'disc-outline',
};

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Icons are decorative: the adjacent text or the control's label carries the meaning. */
export function Icon({ name, size = 20, color = colors.text }: IconProps) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}

export function IconTile(props: IconProps) {
  return (
    <View style={styles.tile}>
      <Icon size={22} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.control,
  },
});
