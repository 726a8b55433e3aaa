import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '@/theme/tokens';

import { AppText, Caption } from './AppText';
import { BottomSheet } from './BottomSheet';
import { TouchableCard } from './Card';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { OptionList, type OptionListProps } from './OptionList';
import { SheetPresence } from './SheetPresence';

/** Looks like a `TextField` and opens its options in a sheet. */
export function SelectField<Value>({ icon, ...list }: OptionListProps<Value> & { icon: IconName }) {
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = list.options.find((option) => option.value === list.value)?.label ?? '';

  function selectOption(value: Value) {
    list.onChange(value);
    setIsOpen(false);
  }

  return (
    <>
      <TouchableCard
        aria-label={`${list.label} ${valueLabel}`}
        onPress={() => setIsOpen(true)}
        style={styles.field}
      >
        <Icon name={icon} color={colors.textMuted} />
        <Column fill gap={2}>
          <Caption>{list.label}</Caption>
          <AppText>{valueLabel}</AppText>
        </Column>
        <Icon name="chevron-down" color={colors.textMuted} />
      </TouchableCard>
      <SheetPresence>
        {isOpen && (
          <BottomSheet title={list.label} onClose={() => setIsOpen(false)}>
            <OptionList {...list} onChange={selectOption} />
          </BottomSheet>
        )}
      </SheetPresence>
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
});
