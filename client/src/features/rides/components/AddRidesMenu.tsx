import { router } from 'expo-router';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import FileUp from 'lucide-react-native/icons/file-up';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '../../../components/ActionMenu';
import { IconButton } from '../../../components/IconButton';

export function AddRidesMenu() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton icon={Plus} label={t('rides.list.add')} onPress={() => setIsOpen(true)} />
      <ActionMenu
        isOpen={isOpen}
        title={t('rides.list.add')}
        actions={[
          {
            label: t('rides.list.importFiles'),
            icon: FileUp,
            onPress: () => router.navigate('/sources/import'),
          },
          { label: t('rides.list.sources'), icon: Link, onPress: () => router.navigate('/sources') },
          {
            label: t('rides.list.skipped'),
            icon: CircleSlash,
            onPress: () => router.navigate('/sources/skipped'),
          },
        ]}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
