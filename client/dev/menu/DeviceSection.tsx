import { useStore } from 'zustand';

import { ListGroup } from '../../src/components/ListGroup';
import { SectionHeader } from '../../src/components/SectionHeader';
import { SwitchRow } from '../../src/components/SwitchRow';
import { deviceSettings } from '../devPorts';

const SWITCHES = [
  { setting: 'isAirplaneMode', title: 'Airplane mode' },
  { setting: 'isHealthDenied', title: 'Deny health access' },
  { setting: 'isPhotosDenied', title: 'Deny photos' },
  { setting: 'isLocationDenied', title: 'Deny location' },
  { setting: 'isNotificationsDenied', title: 'Deny notifications' },
] as const;

export function DeviceSection() {
  const settings = useStore(deviceSettings);
  return (
    <>
      <SectionHeader title="Phone" />
      <ListGroup>
        {SWITCHES.map(({ setting, title }) => (
          <SwitchRow
            key={setting}
            title={title}
            value={settings[setting]}
            onChange={(value) => deviceSettings.setState({ [setting]: value })}
          />
        ))}
      </ListGroup>
    </>
  );
}
