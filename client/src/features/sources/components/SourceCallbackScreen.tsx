import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { InlineSpinner } from '../../../components/InlineSpinner';
import { Screen } from '../../../components/Screen';
import { useGoBack } from '../../../components/useGoBack';
import { useFinishAuthorization } from '../api/useFinishAuthorization';
import { parseConsentRedirect } from '../core/consentRedirect';

/** Opens when the consent redirect arrives as a deep link: on Android, and after a cold start. */
export function SourceCallbackScreen() {
  const { t } = useTranslation();
  const { code, state, scope } = parseConsentRedirect(useLocalSearchParams());
  const finishAuthorization = useFinishAuthorization().mutate;
  const goBack = useGoBack('/sources');

  useEffect(() => {
    finishAuthorization({ code, state, scope }, { onSettled: goBack });
  }, [code, state, scope, finishAuthorization, goBack]);

  return (
    <Screen>
      <EmptyState illustration="route" title={t('sources.link.finishing')}>
        <InlineSpinner />
      </EmptyState>
    </Screen>
  );
}
