import { MutationCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import { Pressable } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Icon } from '../../src/components/Icon';
import { ModalQueueProvider } from '../../src/components/ModalQueue';
import { useSession } from '../../src/store/SessionContext';
import { showDevMessage } from '../browser/presentSystemUi';
import { deviceSettings } from '../devPorts';
import { ConsentDialog } from './ConsentDialog';
import { DemoSignInButton } from './DemoSignInButton';
import { DevMenu } from './DevMenu';
import { DevMessage } from './DevMessage';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

const queryClient = new QueryClient({
  mutationCache: new MutationCache({ onError: (error) => showDevMessage(`Dev server: ${error.message}`) }),
});

/** Everything that the dev entry draws above the app. */
export function DevTools() {
  const hasDevMenu = useStore(deviceSettings, (settings) => settings.hasDevMenu);
  return (
    <SafeAreaInsetsContext value={NO_INSETS}>
      <ModalQueueProvider>
        <QueryClientProvider client={queryClient}>
          {hasDevMenu && <DevControls />}
          <ConsentDialog />
        </QueryClientProvider>
      </ModalQueueProvider>
    </SafeAreaInsetsContext>
  );
}

function DevControls() {
  const session = useSession();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      {!session && <DemoSignInButton />}
      <Pressable
        role="button"
        aria-label="Dev menu"
        onPress={() => setIsMenuOpen(true)}
        className="absolute left-0 top-[38%] h-11 w-4 items-center justify-center rounded-r-md bg-foreground opacity-40 hover:opacity-90"
      >
        <Icon icon={Wrench} tone="background" size={11} />
      </Pressable>
      {isMenuOpen && <DevMenu onClose={() => setIsMenuOpen(false)} />}
      <DevMessage />
    </>
  );
}
