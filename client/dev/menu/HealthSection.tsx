import { subMinutes } from 'date-fns';

import { ListGroup } from '../../src/components/ListGroup';
import { ListRow } from '../../src/components/ListRow';
import { SectionHeader } from '../../src/components/SectionHeader';
import { showDevMessage } from '../browser/presentSystemUi';
import { devPorts } from '../devPorts';
import { buildHealthRecord } from '../fakes/healthRecords';
import type { SectionProps } from './sectionProps';

async function saveWorkout() {
  const startedAt = subMinutes(devPorts.clock.getNow(), 15).toISOString();
  await devPorts.healthStore.saveRecord(buildHealthRecord({ startedAt }));
  showDevMessage('Saved. Once the health store is linked, a reload syncs it.');
}

export function HealthSection({ runAction }: SectionProps) {
  return (
    <>
      <SectionHeader title="Fake health store" />
      <ListGroup>
        <ListRow title="Save a 4 km workout" onPress={() => runAction(saveWorkout)} />
      </ListGroup>
    </>
  );
}
