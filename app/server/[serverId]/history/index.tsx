import type { ReactElement } from 'react';
import { HistoryList } from '@/components/policy/history/HistoryList';
import { ServerScreen } from '@/components/servers/ServerScreen';
import { t } from '@/localization';

export default function HistoryRoute(): ReactElement {
  return <ServerScreen title={t.history.title}>{() => <HistoryList />}</ServerScreen>;
}
