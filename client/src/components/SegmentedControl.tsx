import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { Text } from './Text';

export interface ChoiceProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  className,
}: ChoiceProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={clsx('flex-row rounded-control border border-border bg-surface', className)}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="-m-px min-h-touch shrink grow basis-32 p-1 active:opacity-60"
          >
            <View
              className={clsx(
                'grow items-center justify-center rounded-lg px-1.5',
                isSelected ? 'bg-border' : 'bg-surface',
              )}
            >
              <Text
                variant="strong"
                tone={isSelected ? 'foreground' : 'muted'}
                numberOfLines={1}
                adjustsFontSizeToFit
                className="max-w-full"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
