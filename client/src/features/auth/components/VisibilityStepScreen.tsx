import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Visibility } from '../../../api/schema';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { ScreenTitle } from '../../../components/ScreenTitle';
import { useErrorToast } from '../../../components/useErrorToast';
import { useGoBack } from '../../../components/useGoBack';
import { VisibilityOptions } from '../../profile/components/VisibilityOptions';
import { useSaveOnboardingStep } from '../api/useSaveOnboardingStep';
import { OnboardingHeader } from './OnboardingHeader';

export function VisibilityStepScreen() {
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();
  const goBack = useGoBack('/onboarding/profile');
  const saveStep = useSaveOnboardingStep();
  const [visibility, setVisibility] = useState<Visibility>();

  function saveVisibility() {
    saveStep.mutate(
      { visibility },
      {
        // The profile stays incomplete when a link skipped the first step.
        onSuccess: (profile) => !profile.isOnboarded && goBack(),
        onError: showErrorToast,
      },
    );
  }

  return (
    <Screen
      header={<OnboardingHeader step={2} backLabel={t('common.back')} onBack={goBack} />}
      footer={
        <Button
          label={t('common.continue')}
          isDisabled={!visibility}
          isLoading={saveStep.isPending}
          onPress={saveVisibility}
        />
      }
    >
      <ScreenTitle
        title={t('auth.onboarding.visibilityTitle')}
        description={t('auth.onboarding.visibilityDescription')}
      />
      <VisibilityOptions value={visibility} onChange={setVisibility} />
    </Screen>
  );
}
