import { addMinutes, format } from 'date-fns';

import { ListGroup } from '../../src/components/ListGroup';
import { ListRow } from '../../src/components/ListRow';
import { SectionHeader } from '../../src/components/SectionHeader';
import { useProfile } from '../../src/features/profile/api/useProfile';
import { useNow } from '../../src/hooks/useNow';
import { useUserScope } from '../../src/store/SessionContext';
import { devApi } from '../devPorts';
import { syncClock } from '../syncClock';
import type { SectionProps } from './sectionProps';

export function ClockSection({ runAction }: SectionProps) {
  const now = useNow();
  const { queryClient } = useUserScope();
  const { data: profile } = useProfile();

  function changeClock(changeServerClock: () => Promise<void>) {
    runAction(async () => {
      await changeServerClock();
      await syncClock();
      // The app expects time to advance, and would keep a later week's data after a move back.
      await queryClient.invalidateQueries();
    });
  }

  return (
    <>
      <SectionHeader title="Clock" detail={format(now, 'EEE d MMM, HH:mm')} />
      <ListGroup>
        {profile && (
          <ListRow
            title="Move past Monday's reset"
            onPress={() => changeClock(() => devApi.setClock(addMinutes(profile.resetsAt, 1)))}
          />
        )}
        <ListRow title="Return to the real time" onPress={() => changeClock(() => devApi.resetClock())} />
      </ListGroup>
    </>
  );
}
