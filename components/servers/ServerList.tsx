import { useState, type ReactElement } from 'react';
import { NoMatches } from '@/components/ui/Hero';
import { List } from '@/components/ui/List';
import { Pinned } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SERVER_SEARCH_THRESHOLD } from '@/constants/limits';
import { useNow } from '@/hooks/ui/useNow';
import { checkEveryServer } from '@/hooks/servers/useServerChecks';
import { t } from '@/localization';
import { foldText, search } from '@/services/typedText';
import type { Server } from '@/types/server';
import { DeleteServerDialog } from './DeleteServerDialog';
import { ServerCard } from './ServerCard';

const PULL = { refresh: checkEveryServer, isRefreshing: false };

export function ServerList({ servers }: { servers: Server[] }): ReactElement {
  const [typed, setTyped] = useState('');
  const [doomed, setDoomed] = useState<Server | null>(null);
  const now = useNow(null);
  const hasSearch = servers.length >= SERVER_SEARCH_THRESHOLD;
  const query = hasSearch ? typed : '';
  const shown = search(servers, query, ({ label, baseUrl }) => foldText(`${label} ${baseUrl}`));
  return (
    <>
      {hasSearch && (
        <Pinned>
          <SearchField initial={typed} onSearch={setTyped} hint={t.servers.searchHint} />
        </Pinned>
      )}
      <List
        items={shown}
        view={query}
        pull={PULL}
        empty={<NoMatches />}
        keyExtractor={({ id }) => id}
        // Keyed, so that a recycled row does not come back swiped open for another server.
        renderItem={(server) => <ServerCard key={server.id} server={server} now={now} onDelete={setDoomed} />}
      />
      {doomed && (
        <DeleteServerDialog
          server={doomed}
          onClose={() => setDoomed(null)}
          onDeleted={() => setDoomed(null)}
        />
      )}
    </>
  );
}
