import { access } from './en/access';
import { changes } from './en/changes';
import { common } from './en/common';
import { connecting } from './en/connecting';
import { devices } from './en/devices';
import { nodes } from './en/nodes';
import { overview } from './en/overview';
import { policy } from './en/policy';
import { policyChecks } from './en/policyChecks';
import { policySaving } from './en/policySaving';
import { policyText } from './en/policyText';
import { releases } from './en/releases';
import { routes } from './en/routes';
import { servers } from './en/servers';
import { users } from './en/users';

/** Every text that a person reads. Another language is another object of this type. */
export const t = {
  ...common,
  ...connecting,
  ...servers,
  ...releases,
  ...devices,
  ...overview,
  ...nodes,
  ...routes,
  ...users,
  ...changes,
  ...policy,
  ...policyChecks,
  ...policySaving,
  ...policyText,
  ...access,
};
