import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';

export function AboutSection() {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('profile.sections.about')} />
      <ListGroup>
        <ListRow
          icon={BookOpen}
          title={t('profile.howItWorks.title')}
          onPress={() => router.navigate('/how-it-works')}
        />
        <ListRow
          icon={Heart}
          title={t('profile.credits.title')}
          onPress={() => router.navigate('/credits')}
        />
      </ListGroup>
    </>
  );
}
