import { useState } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import type { InputIssue } from '@/domain/input/typedInput';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { describeInputIssue } from '@/i18n/errorText';
import { colors, radii, sizes, spacing } from '@/theme/tokens';
import { getFontStyle, TEXT_VARIANTS } from '@/theme/typography';

import { Caption, useMaxFontScale } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { useKeyboardReveal } from './ScrollIntoView';

interface TextFieldProps<Values extends FieldValues, Output> extends TextInputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  icon?: IconName;
  unit?: string;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  icon,
  unit,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const { t, i18n } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const fieldRef = useKeyboardReveal(isFocused);
  const maxFontScale = useMaxFontScale('body');
  const errorText = error && describeInputIssue(t, error.message as InputIssue);
  useAnnouncement(errorText);

  return (
    <View
      ref={fieldRef}
      collapsable={false}
      style={[styles.field, isFocused && styles.focused, error && styles.invalid]}
    >
      <Row gap={spacing.cardGap}>
        {icon && <Icon name={icon} color={isFocused ? colors.accent : colors.textMuted} />}
        <Column fill gap={0}>
          <Caption aria-hidden style={styles.label}>
            {label}
          </Caption>
          <Row gap={spacing.xs} style={styles.inputRow}>
            <TextInput
              ref={ref}
              aria-label={label}
              value={value}
              onChangeText={onChange}
              onFocus={() => setIsFocused(true)}
              onBlur={() => {
                setIsFocused(false);
                onBlur();
              }}
              placeholderTextColor={colors.placeholder}
              selectionColor={colors.accent}
              keyboardAppearance="dark"
              returnKeyType={inputProps.multiline ? 'default' : 'done'}
              maxFontSizeMultiplier={maxFontScale}
              {...inputProps}
              style={[
                styles.input,
                getFontStyle(TEXT_VARIANTS.body.font, i18n.language),
                inputProps.multiline && styles.multiline,
              ]}
            />
            {unit ? <Caption style={styles.unit}>{unit}</Caption> : null}
          </Row>
        </Column>
      </Row>
      {error && (
        <Caption role="alert" color={colors.urgent} style={styles.error}>
          {errorText}
        </Caption>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: sizes.control,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.urgent },
  label: { paddingTop: spacing.sm },
  // The input overlaps the label, which keeps the field compact and the touch target full size.
  inputRow: { marginTop: -10 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: 10,
    fontSize: TEXT_VARIANTS.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { height: 132, marginTop: spacing.cardGap, paddingTop: 2, textAlignVertical: 'top' },
  unit: { flexShrink: 0 },
  error: { paddingBottom: spacing.sm },
});
