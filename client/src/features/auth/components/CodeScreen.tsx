import { Redirect, useLocalSearchParams } from 'expo-router';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconTile } from '../../../components/IconTile';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScreenTitle } from '../../../components/ScreenTitle';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useGoBack } from '../../../components/useGoBack';
import { formatTimer } from '../core/signInCode';
import { useCodeEntry } from '../hooks/useCodeEntry';
import { CodeField } from './CodeField';

export function CodeScreen() {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return email ? <CodeEntry email={email} /> : <Redirect href="/welcome" />;
}

function CodeEntry({ email }: { email: string }) {
  const { t } = useTranslation();
  const entry = useCodeEntry(email);
  if (entry.lockSeconds > 0) return <LockedScreen remainingSeconds={entry.lockSeconds} />;
  return (
    <Screen
      header={<ScreenHeader fallbackHref="/welcome" />}
      footer={
        <Button label={t('auth.code.submit')} isLoading={entry.isVerifying} onPress={entry.submitCode} />
      }
    >
      <IconTile icon={MailOpen} tone="accent" />
      <View className="pb-2">
        <ScreenTitle title={t('auth.code.title')} description={t('auth.code.description')} />
        <Text variant="strong">{email}</Text>
      </View>
      <CodeField code={entry.code} error={entry.errorMessage} onChange={entry.changeCode} />
      {entry.resendDelaySeconds > 0 ? (
        <Text variant="strong" tone="muted" className="py-3">
          {t('auth.code.resendIn', { time: formatTimer(entry.resendDelaySeconds) })}
        </Text>
      ) : (
        <Button
          variant="link"
          label={t('auth.code.resend')}
          isLoading={entry.isResending}
          onPress={entry.resendCode}
          className="-ml-4 self-start"
        />
      )}
    </Screen>
  );
}

function LockedScreen({ remainingSeconds }: { remainingSeconds: number }) {
  const { t } = useTranslation();
  const goBack = useGoBack('/welcome');
  useAnnouncement(t('auth.code.lockedTitle'));
  return (
    <Screen header={<ScreenHeader fallbackHref="/welcome" />}>
      <EmptyState
        illustration="lock"
        title={t('auth.code.lockedTitle')}
        message={t('auth.code.lockedMessage', { time: formatTimer(remainingSeconds) })}
      >
        <Button variant="secondary" label={t('auth.code.changeEmail')} onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}
