import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { UnfinishedChanges } from '@/components/changes/UnfinishedChanges';
import { FirstDeviceOffer } from '@/components/devices/FirstDeviceOffer';
import { IconButton } from '@/components/ui/Button';
import { EmptyState, NoMatches } from '@/components/ui/Hero';
import { List } from '@/components/ui/List';
import { PickerSheet, type PickerOption } from '@/components/ui/PickerSheet';
import { Choice, Choices } from '@/components/ui/Pill';
import { Pinned } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { space } from '@/constants/layout';
import { useRefresh } from '@/hooks/servers/useRefresh';
import { useServerId, type TailnetView } from '@/hooks/servers/useServer';
import { useWriteBlock } from '@/hooks/changes/useWriteBlock';
import { t } from '@/localization';
import { passesFilter } from '@/services/nodes/status';
import { search } from '@/services/typedText';
import { listUsers, USER_FILTERS, USER_SORTS, type UserSort } from '@/services/users/listing';
import { changeUserView, useUserView } from '@/stores/users/userViews';
import { UserRow } from './UserRow';

export function UserList({ view }: { view: TailnetView }): ReactElement {
  const { tailnet, directory, now, isStale } = view;
  const id = useServerId();
  const isReadOnly = useWriteBlock() !== null;
  const pull = useRefresh();
  const { query, filter, sort, visit } = useUserView(id);
  const [isSorting, setSorting] = useState(false);

  const listed = useMemo(
    () => listUsers(tailnet.users, directory, filter, sort),
    [tailnet.users, directory, filter, sort],
  );
  const shown = search(listed, query, directory.userSearchText);
  const sorts = USER_SORTS.map((value): PickerOption => ({
    value,
    label: t.users.sorts[value],
    icon: value === sort ? 'radio-button-on' : 'radio-button-off',
  }));

  return (
    <>
      <Pinned>
        <UnfinishedChanges />
        <FirstDeviceOffer view={view} />
        <View style={styles.tools}>
          <View style={styles.fill}>
            <SearchField
              key={visit}
              initial={query}
              onSearch={(text) => changeUserView(id, { query: text })}
              prepare={() => listed.forEach(directory.userSearchText)}
              hint={t.users.searchHint}
            />
          </View>
          <IconButton
            filled
            icon="person-add"
            label={t.users.add}
            disabled={isReadOnly}
            onPress={() => router.push(`/server/${id}/add-user`)}
          />
        </View>
        <Choices
          scrolls
          label={t.users.filterLabel}
          options={USER_FILTERS}
          labels={t.users.filters}
          chosen={filter}
          onChoose={(chosen) => changeUserView(id, { filter: chosen })}
          before={
            <Choice
              isChosen={false}
              icon="swap-vertical"
              label={t.users.sorts[sort]}
              name={t.users.sortedBy(t.users.sorts[sort])}
              onPress={() => setSorting(true)}
            />
          }
        />
      </Pinned>
      <List
        items={shown}
        view={`${sort} ${filter} ${query}`}
        pull={pull}
        keyExtractor={(user) => user.id}
        empty={
          tailnet.users.length > 0 ? (
            <NoMatches />
          ) : (
            <EmptyState icon="people-outline" title={t.users.empty} hint={t.users.emptyHint} />
          )
        }
        renderItem={(user) => {
          const nodes = directory.nodesOf(user);
          const online = nodes.filter((node) => passesFilter(node, 'online', now)).length;
          const summary =
            isStale && online > 0
              ? t.server.nodesThatWereOnline(nodes.length, online)
              : t.users.nodeSummary(nodes.length, online);
          return (
            <UserRow
              serverId={id}
              user={user}
              label={directory.labelOf(user)}
              sharesName={directory.sharesName(user)}
              nodeSummary={summary}
            />
          );
        }}
      />
      {isSorting && (
        <PickerSheet
          title={t.users.sortBy}
          options={sorts}
          onPick={(value) => changeUserView(id, { sort: value as UserSort })}
          onClose={() => setSorting(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ tools: { flexDirection: 'row', gap: space.sm }, fill: { flex: 1 } });
