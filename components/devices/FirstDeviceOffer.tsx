import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useServerId, type TailnetView } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { changeUserView, useUserView } from '@/stores/users/userViews';

/** The next step after adding a user, for as long as they have no node. */
export function FirstDeviceOffer({
  view: { tailnet, directory },
}: {
  view: TailnetView;
}): ReactElement | null {
  const id = useServerId();
  const { justAdded } = useUserView(id);
  const user = justAdded === null ? undefined : tailnet.users.find(({ name }) => name === justAdded);
  if (!user || directory.nodesOf(user).length > 0) return null;
  return (
    <Notice tone="accent" icon="phone-portrait" title={t.devices.noDeviceYet}>
      <ButtonRow>
        <Button
          kind="link"
          label={t.devices.connect}
          onPress={() => router.push(`/server/${id}/user/${user.id}/connect`)}
        />
        <Button
          kind="link"
          label={t.action.dismiss}
          onPress={() => changeUserView(id, { justAdded: null })}
        />
      </ButtonRow>
    </Notice>
  );
}
