import { runChange } from '@/services/users/runChange';

export const run = (client, change, options = {}) =>
  runChange(client, change, { isNew: true, beforeWriting: async () => {}, onProgress: () => {}, ...options });

export const renameOf = (user, newName, extra = {}) => ({
  kind: 'rename',
  user,
  newName,
  sharedWith: [],
  updatePolicy: true,
  ...extra,
});

export const removalOf = (user, nodeIds = [], extra = {}) => ({
  kind: 'remove',
  user,
  nodes: nodeIds.map((id) => ({ id, name: `node-${id}` })),
  moveTo: null,
  deleteUser: true,
  updatePolicy: true,
  ...extra,
});
