import { clsx } from 'clsx';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { FieldError } from '../../../components/FieldError';
import { Text } from '../../../components/Text';
import { CODE_LENGTH, parseCodeInput } from '../core/signInCode';

interface CodeFieldProps {
  code: string;
  error?: string;
  onChange: (code: string) => void;
}

/** Six boxes under one invisible input, so that autofill, paste and screen readers see a single field. */
export function CodeField({ code, error, onChange }: CodeFieldProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const inactiveBorderClassName = error ? 'border-danger' : 'border-border';
  return (
    <View className="gap-3">
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              className={clsx(
                'h-14 flex-1 items-center justify-center rounded-control bg-surface',
                isFocused && index === code.length
                  ? 'border-2 border-accent'
                  : ['border', inactiveBorderClassName],
              )}
            >
              <Text variant="headline">{code[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={t('auth.code.label')}
          value={code}
          autoFocus
          // `caretHidden` would also remove Android's paste menu.
          selectionColor="transparent"
          keyboardType="number-pad"
          autoComplete="one-time-code"
          textContentType="oneTimeCode"
          // iOS sends no touches to a view with an opacity of 0.01 or less.
          className="absolute inset-0 text-transparent opacity-[0.02]"
          onChangeText={(text) => onChange(parseCodeInput(text, code))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
      </View>
      {error ? (
        <FieldError message={error} />
      ) : (
        <Text variant="caption" tone="muted">
          {t('auth.code.hint')}
        </Text>
      )}
    </View>
  );
}
