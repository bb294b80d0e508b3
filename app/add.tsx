import type { ReactElement } from 'react';
import { ServerFormScreen } from '@/components/servers/ServerFormScreen';

export default function AddServerRoute(): ReactElement {
  return <ServerFormScreen />;
}
