import type { ReactElement } from 'react';
import { Overview } from '@/components/overview/Overview';
import { WithTailnet } from '@/components/servers/ServerScreen';

export default function OverviewRoute(): ReactElement {
  return <WithTailnet>{(view) => <Overview view={view} />}</WithTailnet>;
}
