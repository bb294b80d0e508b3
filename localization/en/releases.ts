export const releases = {
  releaseLimits: {
    forgetsRevoking: {
      holds: 'A restart undoes a node’s expiry, and the withdrawal of its last route.',
      ended: 'Expiries and withdrawn routes now outlast a restart.',
    },
    erasesKeys: {
      holds: 'Deleting any user erases every pre-auth key on the server.',
      ended: 'Deleting a user now erases only their own pre-auth keys.',
    },
    cannotMove: {
      holds: 'Nodes cannot be moved to another user.',
      ended: 'Nodes can now be moved to another user.',
    },
    moveLags: {
      holds: 'A moved node keeps its old owner’s access until Headscale restarts.',
      ended: 'A moved node now gets its new owner’s access at once.',
    },
    keysBlockDelete: {
      holds: 'A user cannot be deleted while a node that joined with their pre-auth key exists.',
      ended: 'A used pre-auth key no longer stops its user from being deleted.',
    },
    noProfiles: {
      holds: 'Users have no display name or email.',
      ended: 'Users can now have a display name and an email.',
    },
    noChosenExpiry: {
      holds: 'A node can be expired at once, but not on a date.',
      ended: 'A node’s expiry can now be set to a date, or to never.',
    },
  },
  policyReadings: {
    strictNames: {
      on: 'The policy now names users with an @, as in ana@.',
      off: 'The policy now names users without an @.',
    },
    allowsAllWithoutRules: {
      on: 'A policy without rules now allows all traffic.',
      off: 'A policy without rules now denies all traffic.',
    },
    hasGrants: { on: 'The policy can now hold grants.', off: 'Grants in the policy no longer count.' },
  },
  upgrade: {
    title: (from: string, to: string) => `This server went from Headscale ${from} to ${to}`,
    nothing: 'Nothing changes in how you manage it here.',
    more: (count: number) => `${count} more`,
    dialog: (version: string) => `What changes with ${version}`,
  },
};
