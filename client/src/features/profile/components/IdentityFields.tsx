import Check from 'lucide-react-native/icons/check';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useErrorMessage } from '../../../api/useErrorMessage';
import { ColorPicker } from '../../../components/ColorPicker';
import { Icon } from '../../../components/Icon';
import { TextField } from '../../../components/TextField';
import { useDisplayNameCheck } from '../api/useDisplayNameCheck';
import type { IdentityValues } from '../core/profileSchemas';

/** The name and colour fields of the surrounding `FormProvider`. */
export function IdentityFields() {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const {
    field: { ref: nameRef, value: displayName, onChange: onNameChange },
    fieldState,
  } = useController<IdentityValues, 'displayName'>({ name: 'displayName' });
  const { field: colorField } = useController<IdentityValues, 'color'>({ name: 'color' });
  const { isAvailable, refusal } = useDisplayNameCheck(displayName);
  const nameError = refusal ? getErrorMessage(refusal) : fieldState.error?.message;
  return (
    <View className="gap-5 pb-1">
      <TextField
        ref={nameRef}
        label={t('profile.identity.name')}
        placeholder={t('profile.identity.namePlaceholder')}
        value={displayName}
        error={nameError}
        autoComplete="nickname"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={onNameChange}
        trailing={
          isAvailable &&
          !nameError && (
            <View accessible role="img" aria-label={t('profile.identity.nameAvailable')}>
              <Icon icon={Check} tone="accent" />
            </View>
          )
        }
      />
      <ColorPicker
        label={t('profile.identity.color')}
        value={colorField.value}
        onChange={colorField.onChange}
      />
    </View>
  );
}
