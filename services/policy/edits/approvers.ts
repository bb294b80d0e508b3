import { EXIT_NODE } from '@/services/policy/text/approvers';
import {
  fieldIn,
  nameIn,
  removeField,
  renameField,
  sectionNamed,
  setList,
  type Field,
  type WantedList,
} from './fields';

export const APPROVERS = sectionNamed('autoApprovers');
export const APPROVED_ROUTES = fieldIn(APPROVERS, 'routes');

const fieldFor = (route: string): Field =>
  route === EXIT_NODE ? fieldIn(APPROVERS, EXIT_NODE) : nameIn(APPROVED_ROUTES, route);

export const setApprovers = (text: string, route: string, approvers: WantedList): string =>
  setList(text, fieldFor(route), approvers);

export const changeApprovedRoute = (text: string, from: string, to: string): string =>
  renameField(text, fieldFor(from), to);

export const deleteAutoApproval = (text: string, route: string): string => removeField(text, fieldFor(route));
