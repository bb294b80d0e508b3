import { useState, type ReactElement } from 'react';
import { LastChecked } from '@/components/overview/LastChecked';
import { LinkButton } from '@/components/ui/Button';
import { EmptyState, NoMatches } from '@/components/ui/Hero';
import { List } from '@/components/ui/List';
import { Choices } from '@/components/ui/Pill';
import { Pinned } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useSituation } from '@/hooks/changes/useSituation';
import { useIsFresh } from '@/hooks/overview/useIsFresh';
import { useRefresh } from '@/hooks/servers/useRefresh';
import type { TailnetView } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { hostNamesIn } from '@/services/routes/hostNames';
import { inAddressOrder, listRoutes, ROUTE_FILTERS, type RouteFilter } from '@/services/routes/listing';
import { routeTableOf, type RouteEntry } from '@/services/routes/table';
import { RouteCard } from './RouteCard';

/** With `only`, it opens on the entry with that key. */
export function RouteList({ only, view }: { only: string | undefined; view: TailnetView }): ReactElement {
  const { tailnet, now } = view;
  const { situation } = useSituation(view);
  const isFresh = useIsFresh(view);
  const pull = useRefresh(true);
  const [isNarrowed, setNarrowed] = useState(only !== undefined);
  const [filter, setFilter] = useState<RouteFilter>('all');
  const [query, setQuery] = useState('');

  const table = inAddressOrder(routeTableOf(tailnet, now));
  const hostNameOf = hostNamesIn(situation?.policy.text ?? '');
  if (table.length === 0)
    return <EmptyState icon="git-network-outline" title={t.routes.empty} hint={t.routes.emptyHint} />;

  const nameOf = ({ key, isExit }: RouteEntry): string | undefined =>
    isExit ? t.routes.exitNodes : hostNameOf(key);
  const single = isNarrowed ? table.find(({ key }) => key === only) : undefined;
  const routesView = { table, situation, now, isFresh };
  return (
    <>
      <Pinned hidden={single !== undefined}>
        <SearchField initial={query} onSearch={setQuery} hint={t.routes.searchHint} />
        <Choices
          scrolls
          label={t.routes.filterLabel}
          options={ROUTE_FILTERS}
          labels={t.routes.filters}
          chosen={filter}
          onChoose={setFilter}
        />
      </Pinned>
      <LastChecked view={view} />
      <List
        items={single ? [single] : listRoutes(table, { filter, query }, nameOf)}
        view={`${filter} ${query}`}
        pull={pull}
        keyExtractor={({ key }) => key}
        empty={<NoMatches />}
        ListFooterComponent={
          <Pinned hidden={single === undefined}>
            <LinkButton label={t.routes.showAll} onPress={() => setNarrowed(false)} />
          </Pinned>
        }
        // Keyed, so that a recycled card does not keep another subnet's question or failure.
        renderItem={(entry) => (
          <RouteCard key={entry.key} entry={entry} host={hostNameOf(entry.key)} view={routesView} />
        )}
      />
    </>
  );
}
