import { useMutation } from '@tanstack/react-query';
import Wrench from 'lucide-react-native/icons/wrench';
import { Pressable } from 'react-native';

import { Icon } from '../../src/components/Icon';
import { Text } from '../../src/components/Text';
import { useDemoSignIn } from './useDemoSignIn';

export function DemoSignInButton() {
  const { users, signInAs } = useDemoSignIn();
  const { mutate, isPending } = useMutation({ mutationFn: signInAs });
  const [user] = users;
  if (!user) return null;

  return (
    <Pressable
      role="button"
      disabled={isPending}
      onPress={() => mutate(user.email)}
      className="absolute right-3 top-3 flex-row items-center gap-1.5 rounded-full bg-foreground px-3 py-2 active:opacity-70"
    >
      <Icon icon={Wrench} tone="background" size={14} />
      <Text variant="label" tone="background">
        Demo: ride as {user.displayName}
      </Text>
    </Pressable>
  );
}
