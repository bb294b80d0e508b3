import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { openNode, openUser } from '@/components/links';
import { openNodes } from '@/components/nodes/links';
import { openHistory } from '@/components/policy/history/links';
import { Section } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/colors';
import { space } from '@/constants/layout';
import { useNews } from '@/hooks/overview/useNews';
import { useServerId, type TailnetView } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { NEWS_KINDS, type NewsKind } from '@/services/overview/news';
import { formatRecent } from '@/services/time';
import type { Sighting } from '@/types/overview';
import { openUsers } from './links';
import { MOST_OF_A_KIND } from './looks';

interface NewsLook {
  icon: IconName;
  tone: Tone;
  /** What is gone cannot be opened. */
  open?: { one: (serverId: string, id: string) => void; all: (serverId: string) => void };
}

const LOOKS: Record<NewsKind, NewsLook> = {
  nodesCame: {
    icon: 'add-circle-outline',
    tone: 'good',
    open: { one: openNode, all: (serverId) => openNodes(serverId, { sort: 'newest' }) },
  },
  nodesWent: { icon: 'remove-circle-outline', tone: 'quiet' },
  usersCame: { icon: 'person-add-outline', tone: 'good', open: { one: openUser, all: openUsers } },
  usersWent: { icon: 'person-remove-outline', tone: 'quiet' },
};

function rowsOf(serverId: string, kind: NewsKind, sightings: Sighting[]): ReactElement[] {
  const { open, ...look } = LOOKS[kind];
  if (sightings.length <= MOST_OF_A_KIND) {
    return sightings.map(([id, , name]) => (
      <Row
        key={`${kind} ${id}`}
        {...look}
        label={t.news.one[kind](name)}
        onPress={open && (() => open.one(serverId, id))}
      />
    ));
  }
  return [
    <Row
      key={kind}
      {...look}
      label={t.news.several[kind](sightings.length)}
      detail={t.listed(sightings.map(([, , name]) => name))}
      onPress={open && (() => open.all(serverId))}
    />,
  ];
}

export function News({ view }: { view: TailnetView }): ReactElement | null {
  const id = useServerId();
  const news = useNews(view);
  if (!news) return null;
  const rows = NEWS_KINDS.flatMap((kind) => rowsOf(id, kind, news[kind]));
  if (rows.length === 0 && news.policyChange === null) return null;
  return (
    <Section title={t.news.title}>
      {news.policyChange !== null && (
        <Row
          icon="shield-half-outline"
          tone="tag"
          label={t.news.policy}
          detail={news.policyChange}
          onPress={() => openHistory(id)}
        />
      )}
      {rows}
      <Text variant="caption" tone="faint" style={styles.basis}>
        {t.news.basis(formatRecent(news.since, view.now))}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({ basis: { paddingVertical: space.md } });
