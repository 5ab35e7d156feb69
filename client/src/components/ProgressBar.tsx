import { View } from 'react-native';

import { useTheme } from '../theme/useTheme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
  color?: string;
}

export function ProgressBar({ progress, label, color }: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-border"
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: color ?? colors.primary }}
      />
    </View>
  );
}
