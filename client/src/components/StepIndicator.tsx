import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function StepIndicator({ step, stepCount }: { step: number; stepCount: number }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.step', { step, stepCount })}
      className="h-touch flex-row items-center gap-1.5 px-4"
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          className={clsx('h-1 flex-1 rounded-full', index < step ? 'bg-primary' : 'bg-border')}
        />
      ))}
    </View>
  );
}
