import { useState, type ReactElement } from 'react';
import { ConflictDialog } from '@/components/policy/ConflictDialog';
import { IconButton } from '@/components/ui/Button';
import { Capped } from '@/components/ui/Capped';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { PickerSheet, type PickerOption } from '@/components/ui/PickerSheet';
import { Remark, Row } from '@/components/ui/Row';
import { usePolicyUpload } from '@/hooks/policy/usePolicyUpload';
import { useAbilities, type TailnetView } from '@/hooks/servers/useServer';
import { useUserLimits } from '@/hooks/users/useUserLimits';
import { t } from '@/localization';
import { identitiesOf, userSpeller } from '@/services/policy/names/aliases';
import type { PolicyDocument } from '@/services/policy/text/document';
import { joinGroups, leaveGroup } from '@/services/policy/edits/groups';
import type { StoredPolicy } from '@/types/policy';
import type { TailnetUser } from '@/types/tailnet';

interface UserGroupsProps {
  user: TailnetUser;
  view: TailnetView;
  groups: string[];
  /** The server's policy: these edits never touch the draft. */
  policy: StoredPolicy;
  document: PolicyDocument;
}

export function UserGroups({ user, view, groups, policy, document }: UserGroupsProps): ReactElement {
  const dialect = useAbilities().policy;
  const uploading = usePolicyUpload();
  const { midRename } = useUserLimits(user);
  // The policy as it was when the admin chose, which is what the conflict check compares.
  const [choosing, setChoosing] = useState<{ base: StoredPolicy; leaving: string | null } | null>(null);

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
  const isOff = uploading.blockedBy !== null || uploading.isBusy || midRename !== null;
  const whyNoJoin = isFile
    ? t.policy.readOnly
    : spelling === null
      ? t.users.cannotSpell
      : options.length === 0
        ? t.users.noOtherGroups
        : null;

  const close = (): void => setChoosing(null);
  const join = (base: StoredPolicy, group: string): void =>
    void uploading.upload({
      base,
      edit: (text) => joinGroups(text, [group], spelling ?? '', identities, dialect),
      successMessage: t.users.joined(group),
    });
  const leave = (base: StoredPolicy, group: string): void => {
    close();
    void uploading.upload({
      base,
      edit: (text) => leaveGroup(text, group, identities, dialect),
      successMessage: t.users.left(group),
    });
  };

  const leaving = choosing?.leaving;
  return (
    <>
      <Capped
        title={t.users.groups}
        items={groups}
        renderItem={(group) => (
          <Row
            key={group}
            icon="people-outline"
            label={group}
            trailing={
              !isFile && (
                <IconButton
                  icon="remove-circle-outline"
                  tone="danger"
                  label={t.users.leaveGroup(group)}
                  disabled={isOff}
                  onPress={() => setChoosing({ base: policy, leaving: group })}
                />
              )
            }
          />
        )}
      >
        {groups.length === 0 && <Remark>{t.users.noGroups}</Remark>}
        <Row
          icon="add"
          label={t.users.addToGroup}
          detail={midRename ?? whyNoJoin}
          disabled={isOff || whyNoJoin !== null}
          onPress={() => setChoosing({ base: policy, leaving: null })}
        />
      </Capped>
      {uploading.error !== null && <Notice tone="danger" title={t.policy.refused} body={uploading.error} />}

      {choosing && !leaving && (
        <PickerSheet
          title={t.users.addToGroup}
          options={options}
          onPick={(group) => join(choosing.base, group)}
          onClose={close}
        />
      )}
      {choosing && !!leaving && (
        <Dialog
          title={t.users.leaveTitle(view.directory.labelOf(user), leaving)}
          body={t.users.leaveBody}
          onClose={close}
          confirm={{ label: t.users.leave, kind: 'danger', onPress: () => leave(choosing.base, leaving) }}
        />
      )}
      <ConflictDialog uploading={uploading} onReload={uploading.dismissConflict} />
    </>
  );
}
