import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput, View } from 'react-native';

import type { City } from '../../../api/schema';
import { Icon } from '../../../components/Icon';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { QueryFallback } from '../../../components/QueryFallback';
import { Skeleton } from '../../../components/Skeleton';
import { TextField } from '../../../components/TextField';
import { MAX_CITY_QUERY_LENGTH, useCitySearch } from '../api/useCitySearch';
import { formatCityRegion } from '../core/city';

/** A `fieldClearance` that keeps the first results above the keyboard. */
export const CITY_RESULTS_CLEARANCE = 130;

interface CitySearchProps {
  label: string;
  value: City | null;
  error?: string;
  /** Receives null whenever the user edits the text. */
  onChange: (city: City | null) => void;
  ref?: Ref<TextInput>;
}

export function CitySearch({ value, onChange, ...fieldProps }: CitySearchProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = text.trim();

  function changeText(nextText: string) {
    setText(nextText);
    onChange(null);
  }

  function selectCity(city: City) {
    Keyboard.dismiss();
    onChange(city);
  }

  return (
    // The minimum height lets the screen scroll the field clear of the keyboard before results arrive.
    <View className="min-h-48 gap-3">
      <TextField
        {...fieldProps}
        placeholder={t('profile.city.placeholder')}
        icon={value ? MapPin : Search}
        trailing={value && <Icon icon={Check} tone="accent" />}
        value={value?.name ?? text}
        hint={value ? formatCityRegion(value) : undefined}
        maxLength={MAX_CITY_QUERY_LENGTH}
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={changeText}
      />
      {!value && query !== '' && <CityResults query={query} onSelect={selectCity} />}
    </View>
  );
}

function CityResults({ query, onSelect }: { query: string; onSelect: (city: City) => void }) {
  const { t } = useTranslation();
  const { data, ...search } = useCitySearch(query);

  if (!data) {
    return (
      <QueryFallback isInline query={search} errorTitle={t('profile.city.searchFailed')}>
        <Skeleton className="h-[60px]" />
      </QueryFallback>
    );
  }
  if (data.cities.length === 0)
    return <Notice message={t('profile.city.noResults', { query: data.query })} />;
  return (
    <ListGroup>
      {data.cities.map((city) => (
        <ListRow
          key={city.id}
          icon={MapPin}
          title={city.name}
          subtitle={formatCityRegion(city)}
          hasChevron={false}
          onPress={() => onSelect(city)}
        />
      ))}
    </ListGroup>
  );
}
