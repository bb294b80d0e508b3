import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppLock } from '@/hooks/device/useAppLock';
import { t } from '@/localization';
import { Button } from './Button';
import { EmptyState } from './Hero';
import { inert } from './inert';
import { Screen } from './Screen';

/** Covers every route, dialog and sheet. They stay mounted beneath, so nothing typed is lost. */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const { isLocked, isCovered, unlock } = useAppLock();
  return (
    <>
      <View {...inert(isCovered)} style={[styles.content, isCovered && styles.hidden]}>
        {children}
      </View>
      {isCovered && (
        <View aria-modal style={StyleSheet.absoluteFill}>
          <Screen>
            <EmptyState icon="lock-closed" title={t.lock.title} hint={t.lock.hint}>
              {isLocked && <Button kind="main" label={t.lock.unlock} onPress={unlock} />}
            </EmptyState>
          </Screen>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 }, hidden: { opacity: 0, pointerEvents: 'none' } });
