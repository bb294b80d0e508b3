import { t } from '@/localization';
import { perObject } from '@/services/collections';
import type { PolicyDocument } from './document';
import { fieldOf, fieldsNamed, membersOf, textsOf, type Member } from './tree';

/** Stands where a route would, for those who may offer an exit node. */
export const EXIT_NODE = 'exitNode';

export const approvalName = (route: string): string =>
  route === EXIT_NODE ? t.policyForm.approvalKinds.exitNode : route;

/** A route, and whose nodes have it approved without an admin. */
export interface AutoApproval {
  route: string;
  approvers: string[];
  node: Member['property'];
}

export const autoApprovalsIn = perObject(({ root }: PolicyDocument): AutoApproval[] => {
  const section = fieldOf(root, 'autoApprovers');
  const exitNode = fieldsNamed(section, EXIT_NODE).map((member) => ({ ...member, key: EXIT_NODE }));
  return [...membersOf(fieldOf(section, 'routes')), ...exitNode].map(({ key, value, property }) => ({
    route: key,
    approvers: textsOf(value),
    node: property,
  }));
});
