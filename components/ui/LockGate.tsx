import type { ReactElement, ReactNode } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useAppLock } from '@/hooks/device/useAppLock';
import { useBackButton } from '@/hooks/ui/useBackButton';
import { t } from '@/localization';
import { OutOfViewContext } from '@/stores/device/following';
import { confirmOwner } from '@/stores/device/lock';
import { Button } from './Button';
import { EmptyState } from './Hero';
import { inert } from './inert';
import { Screen } from './Screen';

function Cover({ isLocked }: { isLocked: boolean }): ReactElement {
  useBackButton(() => BackHandler.exitApp());
  return (
    <View aria-modal style={StyleSheet.absoluteFill}>
      <Screen>
        <EmptyState icon="lock-closed" title={t.lock.title} hint={t.lock.hint}>
          {isLocked && <Button kind="main" label={t.lock.unlock} onPress={() => void confirmOwner()} />}
        </EmptyState>
      </Screen>
    </View>
  );
}

/** Covers every route, dialog and sheet. They stay mounted beneath, so nothing typed is lost. */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const { isLocked, isCovered } = useAppLock();
  return (
    <>
      <View {...inert(isCovered)} style={[styles.content, isCovered && styles.hidden]}>
        <OutOfViewContext value={isCovered}>{children}</OutOfViewContext>
      </View>
      {isCovered && <Cover isLocked={isLocked} />}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 }, hidden: { opacity: 0, pointerEvents: 'none' } });
