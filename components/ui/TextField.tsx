import { useState } from 'react';
import { TextInput, View } from 'react-native';

import type { FieldProps } from '@/src/hooks/useForm';
import { useThemeColors } from '@/src/hooks/useTheme';
import { mergeClasses } from '@/src/utils/mergeClasses';

import { FieldFrame, getInputBorderClass } from './FieldFrame';
import { Text } from './Text';

interface TextFieldProps extends FieldProps {
  label: string;
  placeholder: string;
  /** Small text opposite the label, such as a character count. */
  note?: string;
}

export function TextField({
  label,
  placeholder,
  note,
  value,
  error,
  blockedSaveId,
  onChangeText,
  onCommit,
}: TextFieldProps) {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} error={error} blockedSaveId={blockedSaveId} isFocused={isFocused}>
      <View className="flex-row justify-between pt-1">
        <Text variant="label">{label}</Text>
        {note ? <Text variant="label">{note}</Text> : null}
      </View>
      <TextInput
        aria-label={label}
        accessibilityHint={error}
        value={value}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        selectionColor={colors.primary}
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onCommit(value);
        }}
        className={mergeClasses(
          'min-h-[50px] rounded-control border bg-surface px-3.5 py-2 font-medium text-[16px] text-foreground',
          getInputBorderClass(error, isFocused),
        )}
      />
    </FieldFrame>
  );
}
