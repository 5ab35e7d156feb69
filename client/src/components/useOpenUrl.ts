import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useToast } from './Toast';

/** Returns a function that opens a web page outside the app, and shows a failure. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return (url) => {
    Linking.openURL(url).catch(() => showToast({ tone: 'danger', message: t('common.openUrlFailed') }));
  };
}
