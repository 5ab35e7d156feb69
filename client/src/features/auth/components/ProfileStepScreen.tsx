import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState } from 'react';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../../api/useErrorMessage';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { ScreenTitle } from '../../../components/ScreenTitle';
import { useToast } from '../../../components/Toast';
import { useSessionActions } from '../../../store/SessionContext';
import { pickRandomColor } from '../../../theme/presetColors';
import { isDisplayNameError } from '../../profile/api/useDisplayNameCheck';
import { useProfile } from '../../profile/api/useProfile';
import { CITY_RESULTS_CLEARANCE, CitySearch } from '../../profile/components/CitySearch';
import { IdentityFields } from '../../profile/components/IdentityFields';
import { createOnboardingSchema } from '../../profile/core/profileSchemas';
import { useSaveOnboardingStep } from '../api/useSaveOnboardingStep';
import { OnboardingHeader } from './OnboardingHeader';

function useProfileStepForm() {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const saveStep = useSaveOnboardingStep();
  const profile = useProfile().data;
  const [randomColor] = useState(pickRandomColor);
  const form = useForm({
    resolver: zodResolver(createOnboardingSchema(t)),
    defaultValues: {
      displayName: profile?.displayName ?? '',
      color: profile?.color ?? randomColor,
      homeCity: profile?.homeCity ?? null,
    },
  });

  function handleError(error: Error) {
    const message = getErrorMessage(error);
    if (isDisplayNameError(error)) form.setError('displayName', { message }, { shouldFocus: true });
    else showToast({ tone: 'danger', message });
  }

  const submitForm = form.handleSubmit(({ homeCity, ...identity }) =>
    saveStep.mutate(
      { ...identity, homeCityId: homeCity?.id },
      { onSuccess: () => router.navigate('/onboarding/visibility'), onError: handleError },
    ),
  );
  return { form, submitForm, isSaving: saveStep.isPending };
}

export function ProfileStepScreen() {
  const { t } = useTranslation();
  const { signOut } = useSessionActions();
  const { form, submitForm, isSaving } = useProfileStepForm();
  return (
    <Screen
      header={<OnboardingHeader step={1} backLabel={t('auth.code.changeEmail')} onBack={signOut} />}
      footer={<Button label={t('common.continue')} isLoading={isSaving} onPress={submitForm} />}
      fieldClearance={CITY_RESULTS_CLEARANCE}
    >
      <ScreenTitle title={t('auth.onboarding.profileTitle')} />
      <FormProvider {...form}>
        <IdentityFields />
      </FormProvider>
      <Controller
        control={form.control}
        name="homeCity"
        render={({ field, fieldState }) => (
          <CitySearch
            ref={field.ref}
            label={t('profile.city.title')}
            value={field.value}
            error={fieldState.error?.message}
            // Resetting the field keeps its error away while the user is still searching.
            onChange={(city) => form.resetField('homeCity', { defaultValue: city })}
          />
        )}
      />
    </Screen>
  );
}
