import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Row } from '@/components/ui/Row';
import { space } from '@/constants/layout';
import { useAbilities, useServerId } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { otherSections } from '@/services/policy/outline/sections';
import type { PolicyDocument } from '@/services/policy/text/document';
import { showPolicy } from '@/stores/policy/policyViews';

/** Names the sections that have no cards, and goes to the first of them. */
export function OtherSections({ document }: { document: PolicyDocument }): ReactElement | null {
  const id = useServerId();
  const sections = otherSections(document, useAbilities().policy);
  if (sections.length === 0) return null;
  return (
    <>
      <Divider bold />
      <View style={styles.inset}>
        <Row
          label={t.policy.otherSections}
          detail={sections.map(({ key }) => key).join(', ')}
          onPress={() => showPolicy(id, { editor: 'text', spot: sections[0] })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: space.gap } });
