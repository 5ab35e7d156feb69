import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { NewPack } from '../../../api/schema';
import { useErrorMessage } from '../../../api/useErrorMessage';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { ColorPicker } from '../../../components/ColorPicker';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SpinnerOverlay } from '../../../components/SpinnerOverlay';
import { TextField } from '../../../components/TextField';
import type { Edit } from '../../offline/core/edit';
import type { EditOutcome } from '../../offline/core/EditQueue';
import { useEditQueue } from '../../offline/hooks/useEditQueue';
import { createPackSchema } from '../core/packSchemas';

interface PackFormProps {
  title: string;
  submitLabel: string;
  defaultValues: NewPack;
  buildEdit: (values: NewPack) => Edit;
  /** Must be stable between renders. */
  onSaved: (outcome: EditOutcome) => void;
}

export function PackForm({ title, submitLabel, defaultValues, buildEdit, onSaved }: PackFormProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { submitEdit } = useEditQueue();
  const { control, formState, handleSubmit, setError } = useForm<NewPack>({
    resolver: zodResolver(createPackSchema(t)),
    defaultValues,
  });
  const { name, color } = useWatch({ control });
  const save = useMutation({
    mutationFn: (values: NewPack) => submitEdit(buildEdit(values)),
    onError: (error) => setError('name', { message: getErrorMessage(error) }),
  });
  const submitForm = handleSubmit((values) => save.mutate(values));

  // An effect, so that the discard guard is off by the time the screen closes.
  useEffect(() => {
    if (save.data) onSaved(save.data);
  }, [save.data, onSaved]);

  return (
    <Screen
      header={<ScreenHeader isModal title={title} fallbackHref="/packs" />}
      footer={<Button label={submitLabel} isLoading={save.isPending} onPress={submitForm} />}
    >
      <View className="items-center py-2">
        <Avatar name={name?.trim() || t('packs.list.title')} color={color} size={88} />
      </View>
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('packs.form.name')}
            placeholder={t('packs.form.namePlaceholder')}
            autoCapitalize="words"
            returnKeyType="done"
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="color"
        render={({ field }) => (
          <ColorPicker label={t('packs.form.color')} value={field.value} onChange={field.onChange} />
        )}
      />
      <SpinnerOverlay isBusy={save.isPending} label={t('common.saving')} />
      <DiscardGuard hasChanges={formState.isDirty && !save.isSuccess} />
    </Screen>
  );
}
