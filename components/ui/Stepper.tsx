import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Platform, TextInput, View, type KeyboardTypeOptions } from 'react-native';

import {
  formatFieldValue,
  getFieldValue,
  stepFieldValue,
  type NumberField,
  type NumberFormat,
} from '@/src/domain/typedInput';
import type { FieldProps } from '@/src/hooks/useForm';
import { useThemeColors } from '@/src/hooks/useTheme';
import { mergeClasses } from '@/src/utils/mergeClasses';

import { FieldFrame, getInputBorderClass } from './FieldFrame';
import { IconButton } from './IconButton';
import { Text } from './Text';

const KEYBOARD_TYPES: Record<NumberFormat, KeyboardTypeOptions> = {
  integer: 'number-pad',
  percent: 'decimal-pad',
  // No number pad has a colon. On Android this type is the full keyboard, with digits and without suggestions.
  duration: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password',
};

/** Inline, because NativeWind's `text-center` on a TextInput sets a prop in place of a style. */
const INPUT_STYLE = { textAlign: 'center' } as const;

interface StepperProps extends FieldProps {
  field: NumberField;
  label: string;
  /** For screen readers, when `label` alone is ambiguous. */
  spokenLabel?: string;
  hint?: string;
  /** Drawn before the label. */
  marker?: ReactNode;
}

/** A row with a number that the rider can step or type. */
export function Stepper({
  field,
  label,
  spokenLabel = label,
  hint,
  marker,
  value,
  error,
  blockedSaveId,
  onChangeText,
  onCommit,
}: StepperProps) {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const validValue = getFieldValue(field, value);

  function stepValue(direction: 1 | -1) {
    onCommit(formatFieldValue(field, stepFieldValue(field, value, direction)));
  }

  function handleBlur() {
    setIsFocused(false);
    onCommit(validValue === null ? value : formatFieldValue(field, validValue));
  }

  return (
    <FieldFrame
      label={spokenLabel}
      error={error}
      blockedSaveId={blockedSaveId}
      isFocused={isFocused}
      className="py-2.5"
    >
      <View className="flex-row items-center gap-1.5">
        {marker}
        <View className="flex-1">
          <Text variant="heading" maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
          {hint ? (
            <Text variant="caption" maxFontSizeMultiplier={1.4}>
              {hint}
            </Text>
          ) : null}
        </View>
        <IconButton
          icon={Minus}
          shape="square"
          spokenLabel={`Decrease ${spokenLabel}`}
          isDisabled={validValue === field.limit.min}
          onPress={() => stepValue(-1)}
        />
        <TextInput
          aria-label={spokenLabel}
          accessibilityHint={error ?? hint}
          value={value}
          keyboardType={KEYBOARD_TYPES[field.format]}
          returnKeyType="done"
          autoComplete="off"
          autoCorrect={false}
          selectTextOnFocus
          selectionColor={colors.primary}
          maxFontSizeMultiplier={1.1}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={INPUT_STYLE}
          className={mergeClasses(
            'min-h-11 w-[76px] rounded-xl border p-0 font-number text-[24px] text-foreground',
            getInputBorderClass(error, isFocused),
          )}
        />
        <IconButton
          icon={Plus}
          shape="square"
          spokenLabel={`Increase ${spokenLabel}`}
          isDisabled={validValue === field.limit.max}
          onPress={() => stepValue(1)}
        />
      </View>
    </FieldFrame>
  );
}
