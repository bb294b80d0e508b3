import { Fragment, useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Capped } from '@/components/ui/Capped';
import { Remark, Row } from '@/components/ui/Row';
import { space } from '@/constants/layout';
import { useFormSetting } from '@/hooks/policy/useFormSource';
import { t } from '@/localization';
import type { ListEntry } from '@/types/policy';

export interface EntryListProps {
  title: string;
  addLabel: string;
  entries: ListEntry[];
  onChange: (entries: ListEntry[]) => void;
  rowOf: (value: string) => ComponentProps<typeof Row>;
  renderBelow?: (entry: ListEntry) => ReactNode;
  renderPicker: (close: () => void) => ReactElement;
}

/** A list of a form, with a way to remove each entry and to pick another. */
export function EntryList({
  title,
  addLabel,
  entries,
  onChange,
  rowOf,
  renderBelow,
  renderPicker,
}: EntryListProps): ReactElement {
  const { isEditable } = useFormSetting();
  const [isPicking, setPicking] = useState(false);
  const renderEntry = (entry: ListEntry, key: string): ReactElement => (
    <Fragment key={key}>
      <View style={[styles.line, isEditable && styles.toEdge]}>
        <View style={styles.fill}>
          <Row
            {...rowOf(entry.value)}
            value={isEditable || entry.ports === undefined ? undefined : t.policy.onPorts([entry.ports])}
          />
        </View>
        {isEditable && (
          <IconButton
            icon="remove-circle-outline"
            label={t.action.remove(entry.value)}
            onPress={() => onChange(entries.filter((other) => other !== entry))}
          />
        )}
      </View>
      {renderBelow?.(entry)}
    </Fragment>
  );
  // A long list is cut short, but never before what has just been added.
  const written = entries.filter(({ origin }) => origin !== undefined);
  const added = entries.filter(({ origin }) => origin === undefined);
  return (
    <>
      <Capped title={title} items={written} renderItem={(entry) => renderEntry(entry, `at ${entry.origin}`)}>
        {added.map((entry, index) => renderEntry(entry, `new ${index}`))}
        {isEditable && <Row icon="add" label={addLabel} onPress={() => setPicking(true)} />}
        {!isEditable && entries.length === 0 && <Remark>{t.general.none}</Remark>}
      </Capped>
      {isPicking && renderPicker(() => setPicking(false))}
    </>
  );
}

export const withValue = (entries: ListEntry[], value: string): ListEntry[] =>
  entries.some((entry) => entry.value === value) ? entries : [...entries, { value }];

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  toEdge: { marginRight: -space.sm - 2 },
  fill: { flex: 1 },
});
