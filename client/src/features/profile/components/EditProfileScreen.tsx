import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useErrorMessage } from '../../../api/useErrorMessage';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SpinnerOverlay } from '../../../components/SpinnerOverlay';
import { useGoBack } from '../../../components/useGoBack';
import { useProfile } from '../api/useProfile';
import { useSubmitProfileUpdate } from '../api/useUpdateProfile';
import { createIdentitySchema, type IdentityValues } from '../core/profileSchemas';
import { IdentityFields } from './IdentityFields';

export function EditProfileScreen() {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const goBack = useGoBack('/profile');
  const profile = useProfile().data;
  const update = useSubmitProfileUpdate();
  const form = useForm<IdentityValues>({
    resolver: zodResolver(createIdentitySchema(t)),
    defaultValues: { displayName: profile?.displayName, color: profile?.color },
  });
  const { displayName, color } = useWatch({ control: form.control });

  const submitForm = form.handleSubmit((identity) =>
    update.mutate(identity, {
      onError: (error) => form.setError('displayName', { message: getErrorMessage(error) }),
    }),
  );

  // An effect, so that the discard guard is off by the time the screen closes.
  useEffect(() => {
    if (update.isSuccess) goBack();
  }, [update.isSuccess, goBack]);

  return (
    <Screen
      header={<ScreenHeader isModal title={t('profile.identity.title')} fallbackHref="/profile" />}
      footer={<Button label={t('common.save')} isLoading={update.isPending} onPress={submitForm} />}
    >
      <View className="items-center py-2">
        <Avatar name={displayName?.trim() || profile?.displayName} color={color} size={88} />
      </View>
      <FormProvider {...form}>
        <IdentityFields />
      </FormProvider>
      <SpinnerOverlay isBusy={update.isPending} label={t('common.saving')} />
      <DiscardGuard hasChanges={form.formState.isDirty && !update.isSuccess} />
    </Screen>
  );
}
