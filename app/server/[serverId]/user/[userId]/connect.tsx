import type { ReactElement } from 'react';
import { ConnectDevice } from '@/components/devices/ConnectDevice';
import { UserScreen } from '@/components/users/UserScreen';
import { t } from '@/localization';

export default function ConnectDeviceRoute(): ReactElement {
  return <UserScreen title={() => t.devices.connect} content={ConnectDevice} />;
}
