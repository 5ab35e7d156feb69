import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import Ticket from 'lucide-react-native/icons/ticket';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { Invite } from '../../../api/schema';
import { useApi } from '../../../api/useApi';
import { useErrorMessage } from '../../../api/useErrorMessage';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScreenTitle } from '../../../components/ScreenTitle';
import { TextField } from '../../../components/TextField';
import { lookUpInvite } from '../api/lookUpInvite';
import { createInviteSchema } from '../core/packSchemas';
import { JoinDialog } from './JoinDialog';

export function JoinPackScreen() {
  const { t } = useTranslation();
  const api = useApi();
  const getErrorMessage = useErrorMessage();
  const { control, handleSubmit, setError } = useForm<Invite>({
    resolver: zodResolver(createInviteSchema(t)),
    defaultValues: { code: '' },
  });
  const lookup = useMutation({
    mutationFn: ({ code }: Invite) => lookUpInvite(api, code),
    onSuccess: () => Keyboard.dismiss(),
    onError: (error) => setError('code', { message: getErrorMessage(error) }),
  });
  const submitForm = handleSubmit((invite) => lookup.mutate(invite));

  return (
    <Screen
      header={<ScreenHeader isModal fallbackHref="/packs" />}
      footer={<Button label={t('common.continue')} isLoading={lookup.isPending} onPress={submitForm} />}
    >
      <ScreenTitle title={t('packs.join.title')} description={t('packs.join.description')} />
      <Controller
        control={control}
        name="code"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('packs.join.code')}
            icon={Ticket}
            autoFocus
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="go"
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            onSubmitEditing={submitForm}
          />
        )}
      />
      {lookup.data && <JoinDialog invite={lookup.data} onClose={lookup.reset} />}
    </Screen>
  );
}
