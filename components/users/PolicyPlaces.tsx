import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { openDefinition, openRule } from '@/components/policy/links';
import { Capped } from '@/components/ui/Capped';
import { Icon } from '@/components/ui/Icon';
import { Fact } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/layout';
import { useServerId } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import type { PolicyPlace } from '@/services/users/places';

function openerOf(serverId: string, { section, under, index }: PolicyPlace): (() => void) | undefined {
  if (section === 'groups' || section === 'tagOwners')
    return () => openDefinition(serverId, { section, name: under });
  if (section === 'acls' || section === 'grants' || section === 'ssh')
    return () => openRule(serverId, { section, index });
  return undefined;
}

interface PolicyPlacesProps {
  title: string;
  places: PolicyPlace[];
  marksLostRules?: boolean;
}

export function PolicyPlaces({ title, places, marksLostRules }: PolicyPlacesProps): ReactElement | null {
  const serverId = useServerId();
  if (places.length === 0) return null;
  const renderPlace = (place: PolicyPlace): ReactElement => {
    const open = openerOf(serverId, place);
    const fact = (
      <Fact
        key={place.key}
        label={`${place.title} · ${t.users.line(place.line)}`}
        value={place.written}
        note={marksLostRules && place.losesRule ? t.users.losesRule : undefined}
        mono
      />
    );
    if (!open) return fact;
    return (
      <Touchable key={place.key} onPress={open} style={styles.link}>
        <View style={styles.fact}>{fact}</View>
        <Icon name="chevron-forward" tone="faint" size={16} />
      </Touchable>
    );
  };
  return <Capped title={title} items={places} renderItem={renderPlace} />;
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  // Selectable text would take the tap on Android.
  fact: { flex: 1, pointerEvents: 'none' },
});
