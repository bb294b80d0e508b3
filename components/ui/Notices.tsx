import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/layout';
import { Notice } from './Notice';
import { Text } from './Text';

export interface NoticeItem {
  tone: 'danger' | 'warning' | 'accent';
  title: string;
  body?: string | null;
  /** A checkbox or link that belongs to it. */
  control?: ReactNode;
}

const GRAVEST_FIRST: NoticeItem['tone'][] = ['danger', 'warning', 'accent'];

/** All that a screen has to point out, as one notice in the colour of the gravest. */
export function Notices({ items }: { items: (NoticeItem | false | null)[] }): ReactElement | null {
  const present = items.filter((item) => !!item);
  const [first, ...others] = GRAVEST_FIRST.flatMap((tone) => present.filter((item) => item.tone === tone));
  if (!first) return null;
  return (
    <Notice tone={first.tone} title={first.title} body={first.body}>
      {first.control}
      {others.map(({ title, body, control }) => (
        <Fragment key={title}>
          <Text variant="label" selectable style={styles.next}>
            {title}
          </Text>
          {!!body && (
            <Text variant="caption" tone="quiet" selectable>
              {body}
            </Text>
          )}
          {control}
        </Fragment>
      ))}
    </Notice>
  );
}

const styles = StyleSheet.create({ next: { marginTop: space.sm } });
