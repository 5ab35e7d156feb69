import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { pickRandomColor } from '../../../theme/presetColors';
import { showAddedPack } from '../packNavigation';
import { PackForm } from './PackForm';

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
