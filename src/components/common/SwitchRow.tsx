import { Switch } from 'react-native';

import { useAction } from '@/hooks/useAction';
import { colors } from '@/theme/tokens';
import { TONE_FILLS } from '@/theme/tones';

import { IconTile, type IconName } from './Icon';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

export function SwitchRow({ icon, title, subtitle, value, onChange }: SwitchRowProps) {
  const [handleChange] = useAction(onChange);
  return (
    <ListRow
      leading={<IconTile name={icon} />}
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch
          accessibilityLabel={title}
          value={value}
          onValueChange={handleChange}
          trackColor={{ false: TONE_FILLS.neutral, true: colors.accent }}
          ios_backgroundColor={TONE_FILLS.neutral}
          thumbColor={colors.text}
        />
      }
    />
  );
}
