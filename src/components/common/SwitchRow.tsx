import { StyleSheet, Switch, View } from 'react-native';

import { joinDetails } from '@/i18n/localizer';
import { colors } from '@/theme/tokens';
import { TONE_FILLS } from '@/theme/tones';

import { IconTile, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** The whole row is the control, because a switch alone is smaller than a touch target. */
export function SwitchRow({ icon, title, subtitle, value, onChange }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-label={joinDetails(title, subtitle)}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <ListRow
        leading={<IconTile name={icon} />}
        title={title}
        subtitle={subtitle}
        trailing={
          <View aria-hidden style={styles.indicator}>
            <Switch
              value={value}
              trackColor={{ false: TONE_FILLS.neutral, true: colors.accent }}
              ios_backgroundColor={TONE_FILLS.neutral}
              thumbColor={colors.text}
            />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
