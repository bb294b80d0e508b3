import { useState, type ReactElement } from 'react';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useServerField, useServerId } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { releaseNews } from '@/services/headscale/releaseNews';
import { noteSession } from '@/stores/servers/sessions';
import type { Release } from '@/types/server';

/** It stands above every screen, so it shows the gravest change and keeps the rest a tap away. */
export function UpgradeNotice({ from }: { from: Release }): ReactElement {
  const id = useServerId();
  const release = useServerField('release');
  const [showsAll, setShowsAll] = useState(false);
  const news = releaseNews(from, release);
  const dismiss = { label: t.action.dismiss, onPress: () => noteSession(id, { changedFrom: null }) };
  return (
    <Notice
      tone="accent"
      icon="arrow-up-circle"
      title={t.upgrade.title(from.version, release.version)}
      body={news[0] ?? t.upgrade.nothing}
    >
      <ButtonRow>
        {news.length > 1 && (
          <Button kind="link" label={t.upgrade.more(news.length - 1)} onPress={() => setShowsAll(true)} />
        )}
        <Button kind="link" {...dismiss} />
      </ButtonRow>
      {showsAll && (
        <Dialog
          title={t.upgrade.dialog(release.version)}
          cancelLabel={t.action.back}
          onClose={() => setShowsAll(false)}
          confirm={dismiss}
        >
          {news.map((line) => (
            <Text key={line}>{line}</Text>
          ))}
        </Dialog>
      )}
    </Notice>
  );
}
