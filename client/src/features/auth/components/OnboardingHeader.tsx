import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { StepIndicator } from '../../../components/StepIndicator';

interface OnboardingHeaderProps {
  step: number;
  backLabel: string;
  onBack: () => void;
}

export function OnboardingHeader({ step, backLabel, onBack }: OnboardingHeaderProps) {
  return (
    <View className="flex-row items-center pl-1.5">
      <IconButton icon={ChevronLeft} label={backLabel} onPress={onBack} />
      <View className="flex-1">
        <StepIndicator step={step} stepCount={3} />
      </View>
    </View>
  );
}
