import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AccessEffects } from '@/components/access/AccessEffects';
import { openDefinition } from '@/components/policy/links';
import { ConflictDialog } from '@/components/policy/saving/ConflictDialog';
import { IconButton } from '@/components/ui/Button';
import { Capped } from '@/components/ui/Capped';
import { Dialog } from '@/components/ui/Dialog';
import { PickerSheet, type PickerOption } from '@/components/ui/PickerSheet';
import { Remark, Row } from '@/components/ui/Row';
import { space } from '@/constants/layout';
import { useHeldBack } from '@/hooks/changes/useUnfinished';
import { usePolicySave } from '@/hooks/policy/usePolicySave';
import { useServerId, type TailnetView } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { joinGroups, leaveGroup } from '@/services/policy/edits/groups';
import { identitiesOf, userSpeller } from '@/services/policy/names/aliases';
import type { PolicyDocument } from '@/services/policy/text/document';
import type { Situation } from '@/services/users/impact';
import type { SavePolicy } from '@/types/change';
import type { TailnetUser } from '@/types/tailnet';

interface UserGroupsProps {
  user: TailnetUser;
  view: TailnetView;
  groups: string[];
  /** With the server's policy: these edits never upload the draft. */
  situation: Situation;
  document: PolicyDocument;
}

export function UserGroups({ user, view, groups, situation, document }: UserGroupsProps): ReactElement {
  const serverId = useServerId();
  const { policy, abilities } = situation;
  const dialect = abilities.policy;
  const [isPicking, setPicking] = useState(false);
  const [asking, setAsking] = useState<{ verb: 'join' | 'leave'; group: string; change: SavePolicy } | null>(
    null,
  );
  const saving = usePolicySave(() => setAsking(null));
  const unchanged: SavePolicy = {
    kind: 'policy',
    base: policy,
    text: policy.text,
    isDraft: false,
    doneMessage: '',
  };
  const heldBack = useHeldBack(unchanged);

  const identities = identitiesOf(user, dialect);
  const spelling = userSpeller(view.tailnet.users, dialect)(user);
  const options = [...document.model.groups]
    .filter(([name]) => !groups.includes(name))
    .map(([name, members]): PickerOption => ({
      value: name,
      label: name,
      detail: t.policy.memberCount(members.length),
      icon: 'people-outline',
    }));
  const isFile = policy.mode === 'file';
  const isOff = saving.blockedBy !== null || heldBack !== null;
  const whyNoJoin = (): string | null => {
    if (isFile) return t.policy.readOnly;
    if (spelling === null) return t.users.cannotSpell;
    return options.length === 0 ? t.users.noOtherGroups : null;
  };

  const ask = (verb: 'join' | 'leave', group: string): void => {
    const text =
      verb === 'join'
        ? joinGroups(policy.text, [group], spelling ?? '', identities, dialect)
        : leaveGroup(policy.text, group, identities, dialect);
    setAsking({ verb, group, change: { ...unchanged, text, doneMessage: t.users.group[verb].done(group) } });
  };
  const close = (): void => {
    saving.reset();
    setAsking(null);
  };
  // Over another admin's save, the same edit can give other access than was shown.
  const askAgain = (change: SavePolicy): void => {
    saving.reset();
    setAsking(asking && { ...asking, change });
  };

  return (
    <>
      <Capped
        title={t.users.groups}
        items={groups}
        renderItem={(group) => (
          <View key={group} style={styles.membership}>
            <View style={styles.group}>
              <Row
                icon="people-outline"
                label={group}
                onPress={() => openDefinition(serverId, { section: 'groups', name: group })}
              />
            </View>
            {!isFile && (
              <IconButton
                icon="remove-circle-outline"
                tone="danger"
                label={t.users.leaveGroup(group)}
                disabled={isOff}
                onPress={() => ask('leave', group)}
              />
            )}
          </View>
        )}
      >
        {groups.length === 0 && <Remark>{t.users.noGroups}</Remark>}
        <Row
          icon="add"
          label={t.users.addToGroup}
          detail={heldBack ?? whyNoJoin()}
          disabled={isOff || whyNoJoin() !== null}
          onPress={() => setPicking(true)}
        />
      </Capped>
      {isPicking && (
        <PickerSheet
          title={t.users.addToGroup}
          options={options}
          onPick={(group) => ask('join', group)}
          onClose={() => setPicking(false)}
        />
      )}
      {asking && !saving.conflict && (
        <Dialog
          title={t.users.group[asking.verb].title(view.directory.labelOf(user), asking.group)}
          action={saving}
          onClose={close}
          confirm={{
            label: t.users.group[asking.verb].confirm,
            kind: asking.verb === 'leave' ? 'danger' : 'main',
            onPress: () => saving.save(asking.change),
          }}
        >
          <AccessEffects change={asking.change} situation={situation} />
        </Dialog>
      )}
      <ConflictDialog
        saving={saving}
        onClose={close}
        onReload={close}
        onMerge={askAgain}
        onOverwrite={askAgain}
      />
    </>
  );
}

const styles = StyleSheet.create({
  membership: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  group: { flex: 1 },
});
