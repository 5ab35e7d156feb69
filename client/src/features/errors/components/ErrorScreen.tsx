import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { useSession } from '../../../store/SessionContext';

const ILLUSTRATIONS = { crash: 'error', notFound: 'route' } as const;

interface ErrorScreenProps {
  kind: keyof typeof ILLUSTRATIONS;
  onLeave: () => void;
}

export function ErrorScreen({ kind, onLeave }: ErrorScreenProps) {
  const { t } = useTranslation();
  const session = useSession();

  return (
    <Screen>
      <EmptyState
        illustration={ILLUSTRATIONS[kind]}
        title={t(`errors.${kind}.title`)}
        message={t(`errors.${kind}.message`)}
      >
        <Button label={t(session ? 'errors.backToMap' : 'errors.backToStart')} onPress={onLeave} />
      </EmptyState>
    </Screen>
  );
}
