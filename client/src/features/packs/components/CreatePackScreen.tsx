import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { pickRandomColor } from '../../../theme/presetColors';
import { PackForm } from './PackForm';
import { showAddedPack } from './packNavigation';

export function CreatePackScreen() {
  const { t } = useTranslation();
  const [color] = useState(pickRandomColor);

  return (
    <PackForm
      title={t('packs.form.createTitle')}
      submitLabel={t('packs.form.create')}
      defaultValues={{ name: '', color }}
      buildEdit={(body) => ({ type: 'createPack', body })}
      onSaved={showAddedPack}
    />
  );
}
