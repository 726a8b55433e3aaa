import { Button } from './Button';

interface ChipProps {
  label: string;
  isSelected: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** One choice of a multiple selection. */
export function Chip({ isSelected, ...props }: ChipProps) {
  return (
    <Button
      {...props}
      role="checkbox"
      aria-checked={isSelected}
      size="small"
      variant={isSelected ? 'primary' : 'outline'}
      icon={isSelected ? 'checkmark' : 'add'}
    />
  );
}

export function toggleSelection<Value>(selection: readonly Value[], value: Value): Value[] {
  return selection.includes(value)
    ? selection.filter((selectedValue) => selectedValue !== value)
    : [...selection, value];
}
