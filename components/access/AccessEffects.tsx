import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { openRule } from '@/components/policy/links';
import { LinkButton } from '@/components/ui/Button';
import { Capped } from '@/components/ui/Capped';
import { Section } from '@/components/ui/Card';
import { Remark } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { t } from '@/localization';
import { effectsOf, type Effect, type EffectLine } from '@/services/access/changes/effects';
import { describeEffect, describeEffectLine } from '@/services/access/words/lines';
import type { Situation } from '@/services/users/impact';
import type { Change } from '@/types/change';
import type { Tailnet } from '@/types/tailnet';
import { AccessLine } from './AccessLine';
import { Doubts } from './Doubts';

const KINDS = ['gain', 'loss'] as const;
const LOOKS = {
  gain: { icon: 'add-circle', tone: 'good' },
  loss: { icon: 'remove-circle', tone: 'danger' },
} as const;
const FIRST_LINES = 3;
const MORE_LINES = 50;

interface EffectRowProps {
  effect: Effect;
  tailnet: Tailnet;
  serverId: string | undefined;
}

function EffectRow({ effect, tailnet, serverId }: EffectRowProps): ReactElement {
  const [shown, setShown] = useState(FIRST_LINES);
  const { who, count } = describeEffect(effect, tailnet);
  const hidden = effect.lines.length - shown;
  const openerOf = ({ rules: [rule] }: EffectLine): (() => void) | undefined => {
    const place = rule?.place;
    return serverId !== undefined && place && effect.isNumberedAsSaved
      ? () => openRule(serverId, place)
      : undefined;
  };
  return (
    <View testID={`access-${effect.kind}`} style={styles.effect}>
      <Text variant="name">{who}</Text>
      {count !== null && (
        <Text variant="caption" tone="faint">
          {count}
        </Text>
      )}
      {effect.lines.slice(0, shown).map((line, at) => (
        <AccessLine
          key={at}
          {...LOOKS[effect.kind]}
          {...describeEffectLine(line, effect, tailnet)}
          onPress={openerOf(line)}
        />
      ))}
      {hidden > 0 && (
        <LinkButton
          label={t.action.showMore(Math.min(hidden, MORE_LINES), hidden)}
          onPress={() => setShown(shown + MORE_LINES)}
        />
      )}
    </View>
  );
}

interface AccessEffectsProps {
  change: Change;
  situation: Situation;
  /** Lets each line open its rule. Not for a dialog, which would stay over the rule. */
  serverId?: string;
}

/** Who gains and who loses what by a change. It takes props only, so that it can stand in a dialog. */
export function AccessEffects(props: AccessEffectsProps): ReactElement | null {
  // A tick in a form, or the result of the write, is drawn before this is worked out again.
  const { change, situation, serverId } = useDeferredValue(props);
  const found = effectsOf(change, situation);
  if (!found) return null;
  const { effects, doubts, isUnknown } = found;
  return (
    <>
      {KINDS.map((kind) => {
        const ofKind = effects.filter((effect) => effect.kind === kind);
        return (
          ofKind.length > 0 && (
            <Capped
              key={kind}
              title={t.access[kind]}
              items={ofKind}
              renderItem={(effect) => (
                <EffectRow
                  key={ofKind.indexOf(effect)}
                  effect={effect}
                  tailnet={situation.tailnet}
                  serverId={serverId}
                />
              )}
            />
          )
        );
      })}
      {effects.length === 0 && !isUnknown && (
        <Section title={t.access.changes}>
          <Remark>{doubts.length > 0 ? t.access.noKnownChange : t.access.noChange}</Remark>
        </Section>
      )}
      <Doubts doubts={doubts} />
    </>
  );
}

const styles = StyleSheet.create({ effect: { paddingTop: space.md, paddingBottom: space.xs } });
