import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useMemo, useRef, type ReactElement } from 'react';
import { openDefinition, openerOf, openNewDefinition } from '@/components/policy/links';
import { ALIAS_LOOKS, FINDING_LOOKS } from '@/components/policy/looks';
import { LinkButton } from '@/components/ui/Button';
import { PickerSheet, type PickerSheetProps } from '@/components/ui/PickerSheet';
import { useFormSetting } from '@/hooks/policy/useFormSource';
import { t } from '@/localization';
import type { AliasPlace } from '@/services/headscale/policyGrammar';
import { isAddress } from '@/services/policy/names/aliases';
import { KIND_DEFINED_IN, meaningOf } from '@/services/policy/names/meanings';
import { spellTyped, suggestAliases } from '@/services/policy/names/suggestions';
import type { ListEntry, NamedSection } from '@/types/policy';
import { EntryList, withValue, type EntryListProps } from './EntryList';

const CREATED_IN_PASSING = ['groups', 'tagOwners'] as const;

interface NamePickerProps extends Pick<PickerSheetProps, 'title' | 'onPick' | 'onClose'> {
  place: AliasPlace;
  leftOut?: ListEntry[];
  onCreate: (section: NamedSection, typed: string) => void;
}

function NamePicker({ place, leftOut, onCreate, ...sheet }: NamePickerProps): ReactElement {
  const { scope } = useFormSetting();
  const options = useMemo(() => {
    const listed = new Set(leftOut?.map(({ value }) => value));
    return suggestAliases(place, scope)
      .filter(({ value }) => !listed.has(value))
      .map(({ value, kind, label, detail, keywords }) => ({
        value,
        label,
        detail,
        keywords,
        ...ALIAS_LOOKS[kind],
      }));
  }, [place, scope, leftOut]);
  const { kinds } = scope.dialect.places[place];
  const creators = CREATED_IN_PASSING.filter((section) => kinds.includes(KIND_DEFINED_IN[section])).map(
    (section) => ({
      label: t.policyNames.create[section],
      onPress: (typed: string) => onCreate(section, typed),
    }),
  );
  return (
    <PickerSheet
      {...sheet}
      options={options}
      creators={creators}
      fromTyped={(typed) => spellTyped(typed, place, scope)}
      isComplete={isAddress}
    />
  );
}

/** Opens the form of a new group or tag, and hands on its name when the admin comes back having made it. */
function useCreation(onCreated: (name: string) => void): NamePickerProps['onCreate'] {
  const { serverId, scope } = useFormSetting();
  const isInFront = useIsFocused();
  const awaited = useRef<{ section: NamedSection; known: ReadonlyMap<string, unknown> }>(null);
  const collect = useEffectEvent(() => {
    if (!awaited.current) return;
    const { section, known } = awaited.current;
    awaited.current = null;
    const created = [...scope.model[section].keys()].findLast((name) => !known.has(name));
    if (created !== undefined) onCreated(created);
  });
  useEffect(() => {
    if (isInFront) collect();
  }, [isInFront]);
  return (section, typed) => {
    awaited.current = { section, known: scope.model[section] };
    openNewDefinition(serverId, section, typed);
  };
}

interface NameListProps extends Omit<EntryListProps, 'rowOf' | 'renderPicker'> {
  place: AliasPlace;
  /** For a list that can hold one name twice, with different ports. */
  onAdd?: (value: string) => void;
}

/** A list of users, groups, tags, hosts or addresses. Each opens what it stands for. */
export function NameList({ place, onAdd, renderBelow, ...list }: NameListProps): ReactElement {
  const { serverId, scope, isEditable } = useFormSetting();
  const add = onAdd ?? ((value: string): void => list.onChange(withValue(list.entries, value)));
  const create = useCreation(add);

  const rowOf: EntryListProps['rowOf'] = (value) => {
    const meaning = meaningOf(value, place, scope);
    const { kind, label, detail, isMissing } = meaning;
    if (isMissing) return { ...FINDING_LOOKS.advice, label, detail };
    return { ...ALIAS_LOOKS[kind], label, detail, onPress: openerOf(serverId, meaning) };
  };
  const renderExtras = (entry: ListEntry): ReactElement => {
    const { definition, isMissing } = meaningOf(entry.value, place, scope);
    return (
      <>
        {isEditable && isMissing && definition && (
          <LinkButton
            icon="add"
            label={t.policy.define(definition.name)}
            onPress={() => openDefinition(serverId, definition)}
          />
        )}
        {renderBelow?.(entry)}
      </>
    );
  };
  return (
    <EntryList
      {...list}
      rowOf={rowOf}
      renderBelow={renderExtras}
      renderPicker={(close) => (
        <NamePicker
          title={list.addLabel}
          place={place}
          leftOut={onAdd ? undefined : list.entries}
          onPick={add}
          onCreate={create}
          onClose={close}
        />
      )}
    />
  );
}
