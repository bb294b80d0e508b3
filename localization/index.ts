import { changes } from './en/changes';
import { common } from './en/common';
import { connecting } from './en/connecting';
import { devices } from './en/devices';
import { nodes } from './en/nodes';
import { policy } from './en/policy';
import { policyText } from './en/policyText';
import { servers } from './en/servers';
import { users } from './en/users';

/** Every text that a person reads. Another language is another object of this type. */
export const t = {
  ...common,
  ...connecting,
  ...servers,
  ...devices,
  ...nodes,
  ...users,
  ...changes,
  ...policy,
  ...policyText,
};
