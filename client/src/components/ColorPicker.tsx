import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import type { Color } from '../api/schema';
import { getContrastingColor } from '../theme/contrast';
import { PRESET_COLOR_NAMES, PRESET_COLORS } from '../theme/presetColors';
import { Text } from './Text';

const MIN_TARGET_SIZE = 44;
const MAX_TARGET_SIZE = 56;
/** The screen's two margins, less the padding that the outer swatches already have. */
const HORIZONTAL_MARGIN = 22;

interface ColorPickerProps {
  label: string;
  value: string;
  onChange: (color: Color) => void;
}

/** Spans the screen's width, in eight columns, or six where eight touch targets do not fit. */
export function ColorPicker({ label, value, onChange }: ColorPickerProps) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const columnCount = width >= 8 * MIN_TARGET_SIZE ? 8 : 6;
  const columnWidth = Math.floor((width - HORIZONTAL_MARGIN) / columnCount);
  const size = Math.min(MAX_TARGET_SIZE, Math.max(MIN_TARGET_SIZE, columnWidth));
  return (
    <View className="gap-1">
      <Text aria-hidden variant="label" tone="muted">
        {label}
      </Text>
      <View
        role="radiogroup"
        aria-label={label}
        className="flex-row flex-wrap self-center"
        style={{ width: columnCount * size }}
      >
        {PRESET_COLOR_NAMES.map((name) => {
          const color = PRESET_COLORS[name];
          const isSelected = color === value;
          return (
            <Pressable
              key={name}
              role="radio"
              aria-label={t(`common.colors.${name}`)}
              aria-checked={isSelected}
              onPress={() => onChange(color)}
              className={clsx(
                'rounded-[15px] border-2 p-0.5 active:opacity-60',
                isSelected ? 'border-foreground' : 'border-foreground/0',
              )}
              style={{ width: size, height: size }}
            >
              <View
                aria-hidden
                className="flex-1 items-center justify-center rounded-[11px]"
                style={{ backgroundColor: color }}
              >
                {isSelected && <Check color={getContrastingColor(color)} size={20} strokeWidth={2.5} />}
              </View>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
