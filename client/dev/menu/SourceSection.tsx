import { useState } from 'react';

import type { Session } from '../../src/api/schema';
import { ListGroup } from '../../src/components/ListGroup';
import { ListRow } from '../../src/components/ListRow';
import { SectionHeader } from '../../src/components/SectionHeader';
import { SegmentedControl } from '../../src/components/SegmentedControl';
import { showDevMessage } from '../browser/presentSystemUi';
import type { FakeSource, RideFixture } from '../DevApi';
import { devApi } from '../devPorts';
import type { SectionProps } from './sectionProps';

const SOURCE_OPTIONS: { value: FakeSource; label: string }[] = [
  { value: 'garmin', label: 'Garmin' },
  { value: 'strava', label: 'Strava' },
  { value: 'wahoo', label: 'Wahoo' },
];

const FIXTURES: { fixture: RideFixture; title: string }[] = [
  { fixture: 'five_cells', title: 'Queue a ride over 5 squares' },
  { fixture: 'ring', title: 'Queue a ring' },
  { fixture: 'contested', title: 'Queue a contested ride' },
];

export function SourceSection({ session, runAction }: SectionProps & { session: Session }) {
  const [source, setSource] = useState<FakeSource>('garmin');

  /** A browser cannot pull to refresh, so the menu starts the sync of a linked source itself. */
  function changeSource(change: () => Promise<void>) {
    runAction(async () => {
      await change();
      const api = devApi.createApiClient(session);
      const links = await api.get('/sources');
      if (links.some((link) => link.source === source && link.status === 'linked')) {
        await api.post('/rides/import', { body: { source } });
      } else {
        showDevMessage(`Done. Link ${source} under Profile to sync it.`);
      }
    });
  }

  return (
    <>
      <SectionHeader title="Fake source" />
      <SegmentedControl label="Fake source" options={SOURCE_OPTIONS} value={source} onChange={setSource} />
      <ListGroup>
        {FIXTURES.map(({ fixture, title }) => (
          <ListRow
            key={fixture}
            title={title}
            onPress={() => changeSource(() => devApi.queueRide(session, source, fixture))}
          />
        ))}
        <ListRow
          title="Revoke the link"
          onPress={() => changeSource(() => devApi.revokeLink(session, source))}
        />
      </ListGroup>
    </>
  );
}
