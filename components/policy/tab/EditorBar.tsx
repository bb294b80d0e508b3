import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Segments } from '@/components/ui/Segments';
import { space } from '@/constants/layout';
import { useServerId } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { showPolicy, type PolicyView } from '@/stores/policy/policyViews';

const EDITORS = ['visual', 'text'] as const;

export function EditorSwitch({ editor }: Pick<PolicyView, 'editor'>): ReactElement {
  const id = useServerId();
  return (
    <View style={styles.line}>
      <Segments
        label={t.policy.viewLabel}
        options={EDITORS}
        labels={t.policy.viewsShort}
        names={t.policy.views}
        chosen={editor}
        onChoose={(chosen) => showPolicy(id, { editor: chosen })}
      />
    </View>
  );
}

/** The one line that stays above either editor. `main` takes the room that the tools leave. */
export function EditorBar({ main, children }: { main: ReactNode; children?: ReactNode }): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={styles.main}>{main}</View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.edge,
    // The last tool's icon lines up with the cards' edge.
    paddingRight: space.sm + 2,
    paddingBottom: space.xs,
  },
  main: { flex: 1 },
  line: { flexDirection: 'row' },
});
