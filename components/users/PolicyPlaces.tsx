import type { ReactElement } from 'react';
import { Capped } from '@/components/ui/Capped';
import { Checkbox } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Fact } from '@/components/ui/Row';
import { t } from '@/localization';
import type { PolicyPlace } from '@/services/users/impact';

export function PolicyPlaces({
  title,
  places,
  marksLostRules,
}: {
  title?: string;
  places: PolicyPlace[];
  marksLostRules?: boolean;
}): ReactElement | null {
  if (places.length === 0) return null;
  return (
    <Capped
      title={title}
      items={places}
      renderItem={(place) => (
        <Fact
          key={place.key}
          label={`${place.title} · ${t.users.line(place.line)}`}
          value={place.written}
          note={marksLostRules && place.losesRule ? t.users.losesRule : undefined}
          mono
        />
      )}
    />
  );
}

interface InheritedAccessProps {
  places: PolicyPlace[];
  /** Given where the admin has to agree to it. */
  consent?: { isGiven: boolean; onChange: (isGiven: boolean) => void };
}

export function InheritedAccess({ places, consent }: InheritedAccessProps): ReactElement | null {
  if (places.length === 0) return null;
  return (
    <>
      <Notice tone="warning" title={t.users.inheritsTitle} body={t.users.inheritsBody}>
        {consent && (
          <Checkbox label={t.users.acceptInherited} isChecked={consent.isGiven} onChange={consent.onChange} />
        )}
      </Notice>
      <PolicyPlaces places={places} />
    </>
  );
}
