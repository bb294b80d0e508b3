import { useEffect } from 'react';
import { useServerId } from '@/hooks/servers/useServer';
import type { Reading } from '@/services/storage/records';
import { histories } from '@/stores/policy/history';
import type { PolicyHistory, PolicyVersion } from '@/types/history';

/** The open server's history. Undefined until it has been loaded. */
export function useHistory(): Reading<PolicyHistory> | undefined {
  const id = useServerId();
  useEffect(() => void histories.load(id), [id]);
  return histories.useReading(id);
}

const NONE: PolicyVersion[] = [];

/** The versions that this device has seen, newest first. Reading the policy loads them. */
export const useVersions = (): PolicyVersion[] => histories.useReading(useServerId())?.data?.versions ?? NONE;
