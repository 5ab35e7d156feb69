import { useTranslation } from 'react-i18next';

import { useGoBack } from '../../../components/useGoBack';
import { useRoutePack } from '../hooks/useRoutePack';
import { PackFallback } from './PackFallback';
import { PackForm } from './PackForm';

export function EditPackScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack('/packs');
  const { query, pack } = useRoutePack();
  if (!pack) return <PackFallback query={query} />;

  return (
    <PackForm
      title={t('packs.form.editTitle')}
      submitLabel={t('common.save')}
      defaultValues={{ name: pack.name, color: pack.color }}
      buildEdit={(body) => ({ type: 'updatePack', packId: pack.id, body })}
      onSaved={goBack}
    />
  );
}
