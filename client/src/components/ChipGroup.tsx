import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import type { ChoiceProps } from './SegmentedControl';
import { Text } from './Text';

/** A single choice among options that wrap onto further lines. */
export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
  className,
}: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className={clsx('flex-row flex-wrap gap-x-2', className)}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-touch max-w-full justify-center py-1 active:opacity-60"
          >
            <View
              className={clsx(
                'rounded-full border px-3.5 py-1.5',
                isSelected ? 'border-accent bg-accent-soft' : 'border-border bg-surface',
              )}
            >
              <Text variant="strong" tone={isSelected ? 'accent' : 'muted'} numberOfLines={1}>
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
