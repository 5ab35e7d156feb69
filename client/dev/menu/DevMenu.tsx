import { useMutation, useQuery } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';

import { Avatar } from '../../src/components/Avatar';
import { Button } from '../../src/components/Button';
import { Dialog } from '../../src/components/Dialog';
import { ListGroup } from '../../src/components/ListGroup';
import { ListRow } from '../../src/components/ListRow';
import { SectionHeader } from '../../src/components/SectionHeader';
import { useSession } from '../../src/store/SessionContext';
import { devApi } from '../devPorts';
import { ClockSection } from './ClockSection';
import { DeviceSection } from './DeviceSection';
import { HealthSection } from './HealthSection';
import type { SectionProps } from './sectionProps';
import { SourceSection } from './SourceSection';
import { useDemoSignIn } from './useDemoSignIn';

export function DevMenu({ onClose }: { onClose: () => void }) {
  const session = useSession();
  const { mutate: runAction } = useMutation({
    mutationFn: (action: () => Promise<void>) => action(),
    onMutate: onClose,
  });

  return (
    <Dialog
      isOpen
      onClose={onClose}
      title="Dev menu"
      footer={<Button variant="ghost" label="Close" onPress={onClose} />}
    >
      {!session && <LastCode />}
      {session && <SourceSection session={session} runAction={runAction} />}
      {session && <HealthSection runAction={runAction} />}
      <DeviceSection />
      <ClockSection runAction={runAction} />
      <DemoUserSection runAction={runAction} />
    </Dialog>
  );
}

function LastCode() {
  const { data } = useQuery({ queryKey: ['lastCode'], queryFn: () => devApi.findLastCode(), gcTime: 0 });
  return (
    <ListGroup>
      <ListRow
        icon={Mail}
        title={data?.code ?? 'No code mailed yet'}
        subtitle={data ? `Last code, mailed to ${data.email}` : undefined}
      />
    </ListGroup>
  );
}

function DemoUserSection({ runAction }: SectionProps) {
  const { users, signInAs } = useDemoSignIn();
  if (users.length === 0) return null;
  return (
    <>
      <SectionHeader title="Sign in as a demo rider" />
      <ListGroup>
        {users.map(({ email, displayName, color, visibility }) => (
          <ListRow
            key={email}
            leading={<Avatar name={displayName} color={color} />}
            title={displayName}
            subtitle={`Visibility: ${visibility}`}
            onPress={() => runAction(() => signInAs(email))}
          />
        ))}
      </ListGroup>
    </>
  );
}
