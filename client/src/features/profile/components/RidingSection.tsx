import { router } from 'expo-router';
import Bike from 'lucide-react-native/icons/bike';
import MapPin from 'lucide-react-native/icons/map-pin';
import Shield from 'lucide-react-native/icons/shield';
import { useTranslation } from 'react-i18next';

import type { Profile } from '../../../api/schema';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { ProfileSyncPill } from './ProfileSyncPill';
import { SourcesRow } from './SourcesRow';

export function RidingSection({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('profile.sections.riding')} />
      <ListGroup>
        <ListRow icon={Bike} title={t('profile.rides')} onPress={() => router.navigate('/rides')} />
        <SourcesRow />
        <ListRow
          icon={Shield}
          title={t('profile.visibility.title')}
          subtitle={t(`profile.visibility.${profile.visibility}.title`)}
          badge={<ProfileSyncPill fields={['visibility']} />}
          onPress={() => router.navigate('/visibility')}
        />
        <ListRow
          icon={MapPin}
          title={t('profile.city.title')}
          subtitle={profile.homeCity?.name}
          badge={<ProfileSyncPill fields={['homeCityId']} />}
          onPress={() => router.navigate('/home-city')}
        />
      </ListGroup>
    </>
  );
}
