import { createContext, type ReactNode, useEffect, useId, useState } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import { useRequiredContext } from '../hooks/useRequiredContext';

/** Longer than the fade with which a native modal is dismissed. */
const DISMISSAL_DELAY_MS = 400;

/** Await it between closing a dialog and presenting a system sheet, which iOS would drop during the fade. */
export function waitForModalDismissal(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, DISMISSAL_DELAY_MS));
}

const ModalQueueContext = createContext<StoreApi<string[]> | null>(null);

export function ModalQueueProvider({ children }: { children: ReactNode }) {
  const [queue] = useState(() => createStore<string[]>(() => []));
  return <ModalQueueContext value={queue}>{children}</ModalQueueContext>;
}

/**
 * Returns whether the calling component may present its native modal. iOS drops a modal that is presented
 * while another is shown or being dismissed, so callers wait in mount order until the earlier ones unmount.
 */
export function useCanPresentModal(): boolean {
  const queue = useRequiredContext(ModalQueueContext, 'ModalQueueContext');
  const modalId = useId();

  useEffect(() => {
    queue.setState((modalIds) => [...modalIds, modalId], true);
    return () => {
      const dequeue = (modalIds: string[]) =>
        modalIds.filter((_, index) => index !== modalIds.indexOf(modalId));
      void waitForModalDismissal().then(() => queue.setState(dequeue, true));
    };
  }, [queue, modalId]);

  return useStore(queue, (modalIds) => modalIds[0] === modalId);
}

/** Whether a native modal covers the app, or is about to. */
export function useHasModal(): boolean {
  const queue = useRequiredContext(ModalQueueContext, 'ModalQueueContext');
  return useStore(queue, (modalIds) => modalIds.length > 0);
}

/** Mounts `children` once no native modal covers the app. They stay when a later one opens. */
export function AfterModals({ children }: { children: ReactNode }) {
  const hasModal = useHasModal();
  const [isMounted, setIsMounted] = useState(false);
  if (!hasModal && !isMounted) setIsMounted(true);
  return isMounted ? children : null;
}
