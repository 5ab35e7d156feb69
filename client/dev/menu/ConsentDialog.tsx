import { useStore } from 'zustand';

import { Button } from '../../src/components/Button';
import { Dialog } from '../../src/components/Dialog';
import { devPorts } from '../devPorts';

/** Stands in for a fitness platform's consent page. */
export function ConsentDialog() {
  const request = useStore(devPorts.consentBrowser.store, (state) => state.request);
  if (!request) return null;

  return (
    <Dialog
      isOpen
      onClose={() => request.decide('close')}
      title="Fake consent page"
      message="A phone would open the platform's own page here. May Spokeland read your activities?"
      footer={
        <>
          <Button label="Allow" onPress={() => request.decide('allow')} />
          <Button variant="ghost" label="Deny" onPress={() => request.decide('deny')} />
        </>
      }
    />
  );
}
