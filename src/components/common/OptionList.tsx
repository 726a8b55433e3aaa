import { StyleSheet, View } from 'react-native';

import { joinDetails } from '@/i18n/localizer';
import { colors, sizes, spacing } from '@/theme/tokens';

import { AppText, Caption } from './AppText';
import { ListCard } from './Card';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Touchable } from './Touchable';

export interface OptionListProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; description?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function OptionList<Value>({ label, options, value, onChange }: OptionListProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <ListCard>
        {options.map((option, index) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={index}
              role="radio"
              aria-label={joinDetails(option.label, option.description)}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.option}
            >
              <Column fill gap={2}>
                <AppText variant="bodyStrong">{option.label}</AppText>
                {option.description ? <Caption>{option.description}</Caption> : null}
              </Column>
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                color={isSelected ? colors.accent : colors.textMuted}
              />
            </Touchable>
          );
        })}
      </ListCard>
    </View>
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
