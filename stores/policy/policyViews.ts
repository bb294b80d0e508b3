import { create } from 'zustand';
import type { RuleContent } from '@/types/policy';

/** What a server's Policy tab shows. Other screens set it before they open that tab, or a form above it. */
export interface PolicyView {
  editor: 'visual' | 'text';
  /** The card to scroll to, each time that this is a new object. */
  card?: { key: string };
  /** The same, for a place in the text. */
  spot?: { offset: number };
  /** What the form of a new rule starts with. */
  newRule?: Partial<RuleContent>;
}

const CARDS: PolicyView = { editor: 'visual' };

const usePolicyViews = create<Record<string, PolicyView>>(() => ({}));

export const usePolicyView = (serverId: string): PolicyView =>
  usePolicyViews((views) => views[serverId] ?? CARDS);

export const changePolicyView = (serverId: string, patch: Partial<PolicyView>): void =>
  usePolicyViews.setState((views) => ({ [serverId]: { ...(views[serverId] ?? CARDS), ...patch } }));

/** Whatever `view` leaves out is cleared. */
export const showPolicy = (serverId: string, view: PolicyView = CARDS): void =>
  usePolicyViews.setState({ [serverId]: view });
