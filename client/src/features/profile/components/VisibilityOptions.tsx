import { clsx } from 'clsx';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import MapIcon from 'lucide-react-native/icons/map';
import Route from 'lucide-react-native/icons/route';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Visibility, visibilityValues } from '../../../api/schema';
import { Bullet } from '../../../components/Bullet';
import { IconTile } from '../../../components/IconTile';
import { RadioRow } from '../../../components/RadioRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { ProfileSyncPill } from './ProfileSyncPill';

const VISIBILITY_ICONS = { public: Globe, packs: Users, private: Lock };

interface VisibilityOptionsProps {
  value: Visibility | undefined;
  onChange: (visibility: Visibility) => void;
}

export function VisibilityOptions({ value, onChange }: VisibilityOptionsProps) {
  const { t } = useTranslation();
  return (
    <>
      <View role="radiogroup" aria-label={t('profile.visibility.title')} className="gap-3">
        {visibilityValues.map((visibility) => {
          const isSelected = visibility === value;
          return (
            <View
              key={visibility}
              className={clsx(
                'rounded-card border bg-surface px-4 py-1.5',
                isSelected ? 'border-accent' : 'border-border',
              )}
            >
              <RadioRow
                title={t(`profile.visibility.${visibility}.title`)}
                subtitle={t(`profile.visibility.${visibility}.description`)}
                leading={
                  <IconTile icon={VISIBILITY_ICONS[visibility]} tone={isSelected ? 'accent' : 'foreground'} />
                }
                badge={isSelected && <ProfileSyncPill fields={['visibility']} />}
                isSelected={isSelected}
                onPress={() => onChange(visibility)}
              />
            </View>
          );
        })}
      </View>
      <SectionHeader title={t('profile.visibility.always')} />
      <Bullet icon={Route} text={t('profile.visibility.routesNote')} />
      <Bullet icon={Trophy} text={t('profile.visibility.leaderboardsNote')} />
      <Bullet icon={MapIcon} text={t('profile.visibility.packsNote')} />
    </>
  );
}
