import { useState, type ReactElement, type ReactNode } from 'react';
import { t } from '@/localization';
import { Button } from './Button';
import { Section } from './Card';

interface CappedProps<T> {
  title?: string;
  items: T[];
  /** How many to show at first. */
  first?: number;
  /** Must give each row a key. */
  renderItem: (item: T) => ReactElement;
  /** Rows that follow the items. */
  children?: ReactNode;
}

const FIRST_ROWS = 8;
const MORE_ROWS = 100;

/** A section whose rows come from the server, and so could be thousands. */
export function Capped<T>({
  title,
  items,
  first = FIRST_ROWS,
  renderItem,
  children,
}: CappedProps<T>): ReactElement {
  const [shown, setShown] = useState(first);
  const hidden = items.length - shown;
  return (
    <Section title={title}>
      {items.slice(0, shown).map(renderItem)}
      {hidden > 0 && (
        <Button
          kind="link"
          label={t.action.showMore(Math.min(hidden, MORE_ROWS), hidden)}
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      )}
      {children}
    </Section>
  );
}
