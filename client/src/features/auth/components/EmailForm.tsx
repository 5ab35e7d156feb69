import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useErrorMessage } from '../../../api/useErrorMessage';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/TextField';
import { useRequestCode } from '../api/useRequestCode';
import { emailSchema } from '../core/emailSchema';

export function EmailForm() {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const requestCode = useRequestCode();
  const form = useForm({
    resolver: zodResolver(emailSchema, { error: () => t('errors.codes.invalid_email') }),
    defaultValues: { email: '' },
  });

  const submitForm = form.handleSubmit(({ email }) => {
    if (requestCode.isPending) return;
    requestCode.mutate(email, {
      onSuccess: () => router.navigate({ pathname: '/code', params: { email } }),
      onError: (error) => form.setError('email', { message: getErrorMessage(error) }),
    });
  });

  return (
    <View className="gap-3 pt-1">
      <Controller
        control={form.control}
        name="email"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('auth.welcome.email')}
            isLabelHidden
            placeholder={t('auth.welcome.email')}
            icon={Mail}
            value={field.value}
            error={fieldState.error?.message}
            keyboardType="email-address"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="send"
            onChangeText={field.onChange}
            onSubmitEditing={() => submitForm()}
          />
        )}
      />
      <Button label={t('auth.welcome.submit')} isLoading={requestCode.isPending} onPress={submitForm} />
    </View>
  );
}
