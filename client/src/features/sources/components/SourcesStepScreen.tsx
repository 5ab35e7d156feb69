import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { StepIndicator } from '../../../components/StepIndicator';
import { useProfile } from '../../profile/api/useProfile';
import { useSourceLinks } from '../api/useSourceLinks';
import { ConnectSources } from './ConnectSources';

export function SourcesStepScreen() {
  const { t } = useTranslation();
  const hasLink = useSourceLinks().data?.some((link) => link.status !== 'unlinked');
  const hasRides = Boolean(useProfile().data?.stats.rides);
  const leaveOnboarding = () => router.replace('/');
  return (
    <ConnectSources
      header={<StepIndicator step={3} stepCount={3} />}
      footer={
        hasLink || hasRides ? (
          <Button label={t('sources.connect.goToMap')} onPress={leaveOnboarding} />
        ) : (
          <Button variant="secondary" label={t('sources.connect.skip')} onPress={leaveOnboarding} />
        )
      }
    />
  );
}
