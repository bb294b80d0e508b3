import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/Hero';
import { List } from '@/components/ui/List';
import { Footer } from '@/components/ui/Screen';
import { useAttention } from '@/hooks/overview/useAttention';
import { useRefresh } from '@/hooks/servers/useRefresh';
import { useServerId, type TailnetView } from '@/hooks/servers/useServer';
import { goBack } from '@/hooks/ui/useLeaveGuard';
import { t } from '@/localization';
import { canMute } from '@/services/overview/concerns';
import { setMuted } from '@/stores/overview/notes';
import { LastChecked } from './LastChecked';
import { ConcernRow } from './ConcernRow';

/** Every concern of the kind that `show` names, or every muted one. */
export function ConcernList({ show, view }: { show: string; view: TailnetView }): ReactElement {
  const id = useServerId();
  const { active, muted, context } = useAttention(view);
  const pull = useRefresh(true);
  const isMuted = show === 'muted';
  const concerns = isMuted ? muted : active.filter(({ kind }) => kind === show);
  const mutableIds = concerns.filter(canMute).map((concern) => concern.id);
  const switchAll = (): void => {
    void setMuted(id, mutableIds, !isMuted);
    goBack();
  };
  return (
    <>
      <LastChecked view={view} />
      <List
        items={concerns}
        pull={pull}
        keyExtractor={(concern) => concern.id}
        empty={<EmptyState icon="checkmark-done" tone="quiet" title={t.attention.nothingLeft} />}
        renderItem={(concern) => (
          <Section key={concern.id}>
            <ConcernRow concern={concern} context={context} isMuted={isMuted} />
          </Section>
        )}
      />
      {mutableIds.length > 1 && (
        <Footer>
          <Button
            grows
            icon={isMuted ? 'notifications-outline' : 'notifications-off-outline'}
            label={(isMuted ? t.attention.unmuteAll : t.attention.muteAll)(mutableIds.length)}
            onPress={switchAll}
          />
        </Footer>
      )}
    </>
  );
}
