import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useTheme } from '../theme/useTheme';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Text } from './Text';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Leaves the label to screen readers, where an icon and the placeholder already name the field. */
  isLabelHidden?: boolean;
  icon?: LucideIcon;
  trailing?: ReactNode;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  icon,
  trailing,
  hint,
  error,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClassName = isFocused ? 'border-accent' : 'border-border';
  return (
    <View className="gap-2">
      {!isLabelHidden && (
        <Text aria-hidden variant="label" tone="muted">
          {label}
        </Text>
      )}
      <View
        className={clsx(
          'flex-row items-center gap-2.5 rounded-control border bg-surface px-3.5',
          error ? 'border-danger' : validBorderClassName,
        )}
      >
        {icon && <Icon icon={icon} />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={2}
          cursorColor={colors.accent}
          className="min-h-[50px] min-w-0 flex-1 px-0 font-regular text-[16px] text-foreground outline-none placeholder:text-muted"
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
