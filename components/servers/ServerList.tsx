import { useState, type ReactElement } from 'react';
import { NoMatches } from '@/components/ui/Hero';
import { List } from '@/components/ui/List';
import { Pinned, ScrollBody } from '@/components/ui/Screen';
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

interface CardsProps {
  servers: Server[];
  cardOf: (server: Server) => ReactElement;
}

function SearchedCards({ servers, cardOf }: CardsProps): ReactElement {
  const [query, setQuery] = useState('');
  return (
    <>
      <Pinned>
        <SearchField onSearch={setQuery} hint={t.servers.searchHint} />
      </Pinned>
      <List
        items={search(servers, query, ({ label, baseUrl }) => foldText(`${label} ${baseUrl}`))}
        view={query}
        pull={PULL}
        empty={<NoMatches />}
        keyExtractor={({ id }) => id}
        renderItem={cardOf}
      />
    </>
  );
}

/** A recycling list draws itself several times to find its rows' sizes, which the app's start would wait for. */
function FewCards({ servers, cardOf }: CardsProps): ReactElement {
  return <ScrollBody pull={PULL}>{servers.map(cardOf)}</ScrollBody>;
}

export function ServerList({ servers }: { servers: Server[] }): ReactElement {
  const [doomed, setDoomed] = useState<Server | null>(null);
  const now = useNow(null);
  const Cards = servers.length >= SERVER_SEARCH_THRESHOLD ? SearchedCards : FewCards;
  return (
    <>
      <Cards
        servers={servers}
        // Keyed, so that a recycled row does not come back swiped open for another server.
        cardOf={(server) => <ServerCard key={server.id} server={server} now={now} onDelete={setDoomed} />}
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
