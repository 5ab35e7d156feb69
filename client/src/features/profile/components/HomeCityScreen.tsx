import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { City } from '../../../api/schema';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { IconTile } from '../../../components/IconTile';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useGoBack } from '../../../components/useGoBack';
import { useProfile } from '../api/useProfile';
import { useSubmitProfileUpdate } from '../api/useUpdateProfile';
import { formatCityName } from '../core/city';
import { CITY_RESULTS_CLEARANCE, CitySearch } from './CitySearch';

export function HomeCityScreen() {
  const { t } = useTranslation();
  const homeCity = useProfile().data?.homeCity;
  const [selectedCity, setSelectedCity] = useState<City | null>(null);
  return (
    <Screen
      header={<ScreenHeader isModal title={t('profile.city.title')} fallbackHref="/profile" />}
      fieldClearance={CITY_RESULTS_CLEARANCE}
    >
      {homeCity && (
        <ListGroup>
          <ListRow
            leading={<IconTile icon={MapPin} tone="accent" />}
            title={formatCityName(homeCity)}
            subtitle={t('profile.city.current')}
          />
        </ListGroup>
      )}
      <CitySearch label={t('profile.city.newCity')} value={selectedCity} onChange={setSelectedCity} />
      {selectedCity && <MoveDialog city={selectedCity} onClose={() => setSelectedCity(null)} />}
    </Screen>
  );
}

function MoveDialog({ city, onClose }: { city: City; onClose: () => void }) {
  const { t } = useTranslation();
  const goBack = useGoBack('/profile');
  const update = useSubmitProfileUpdate();
  return (
    <ConfirmDialog
      isOpen
      leading={<IconTile icon={MapPin} tone="accent" />}
      title={t('profile.city.confirmTitle', { city: city.name })}
      message={t('profile.city.confirmMessage')}
      confirmLabel={t('profile.city.confirm')}
      isLoading={update.isPending}
      error={update.error}
      onConfirm={() => update.mutate({ homeCityId: city.id }, { onSuccess: goBack })}
      onClose={onClose}
    />
  );
}
