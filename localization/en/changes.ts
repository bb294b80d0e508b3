import { counted, figure } from './plural';

const words = (title: string, done: string) => ({ title, done });

const THROWAWAY = 'temporary-for-';

export const changes = {
  steps: {
    create: (name: string) => `Create ${name}`,
    joinGroups: (groups: string[]) => `Add to ${groups.join(', ')}`,
    bridge: (name: string) => `Prepare the policy for ${name}`,
    rename: (from: string, to: string) => `Rename ${from} to ${to}`,
    moveNode: (node: string, owner: string) => `Move ${node} to ${owner}`,
    reloadPolicy: 'Reload the policy, so that access follows',
    deleteNode: (node: string) => `Delete node ${node}`,
    expireNode: (node: string) => `Expire ${node}`,
    setExpiry: (node: string) => `Set when ${node} expires`,
    approveRoute: (route: string) => `Approve ${route}`,
    withdrawRoute: (route: string) => `Withdraw ${route}`,
    handOver: (node: string) => `Take subnet traffic off ${node}`,
    leavePolicy: (name: string) => `Take ${name} out of the policy`,
    deleteUser: (name: string) => `Delete user ${name}`,
    throwawayPrefix: THROWAWAY,
    throwawayForRename: (userId: string) => `${THROWAWAY}rename-${userId}`,
    throwawayForMove: `${THROWAWAY}move`,
    createThrowaway: (name: string) => `Create the user ${name}`,
    deleteThrowaway: (name: string) => `Delete ${name}, so that access follows`,
    savePolicy: 'Upload the policy',
    restorePolicy: 'Upload the saved policy again',
    states: {
      waiting: 'To do',
      running: 'Working',
      done: 'Done',
      refused: 'Refused',
      notSent: 'Not made',
      unknown: 'Not known',
      skipped: 'Not tried',
      changed: 'Changed since',
      undone: 'Did not hold',
    },
  },
  changed: {
    nodeGone: 'This node has been deleted since.',
    otherDevice: (name: string) => `Its id now belongs to another device, ${name}, which is left alone.`,
    nodeTagged: (tags: string[]) => `It has been tagged ${tags.join(', ')} since, so it is left alone.`,
    nodeMoved: (owner: string) => `It has gone to ${owner} since, so it is left alone.`,
    userGone: (name: string) => `${name} has been deleted since.`,
    userRenamed: (from: string, to: string) => `${from} has been renamed to ${to} since.`,
    nameRetaken: (name: string) =>
      `Another user has taken the name ${name} since. Check by hand where the policy names them.`,
    mayBeCreated: (name: string) => `${name} has appeared since, and may be this user under another name.`,
  },
  change: {
    nodes: (names: string[]) => (names.length === 1 ? names.join() : counted(names.length, 'node')),
    words: {
      add: (name: string) => words(`Adding ${name}`, `Added ${name}`),
      rename: (from: string, to: string) => words(`Renaming ${from}`, `Renamed to ${to}`),
      undoRename: (name: string) => words(`Undoing the rename of ${name}`, `Undid the rename of ${name}`),
      remove: (name: string) => words(`Deleting ${name}`, `Deleted ${name}`),
      expire: (nodes: string) => words(`Expiring ${nodes}`, `Expired ${nodes}`),
      move: (nodes: string, owner: string) =>
        words(`Moving ${nodes} to ${owner}`, `Moved ${nodes} to ${owner}`),
      delete: (nodes: string) => words(`Deleting ${nodes}`, `Deleted ${nodes}`),
      setExpiry: (node: string, date: string | null) =>
        words(
          `Setting when ${node} expires`,
          date === null ? `${node} never expires` : `${node} expires on ${date}`,
        ),
      approve: (route: string, node: string) =>
        words(`Approving ${route} on ${node}`, `Approved ${route} on ${node}`),
      withdraw: (route: string, node: string) =>
        words(`Withdrawing ${route} on ${node}`, `Withdrew ${route} on ${node}`),
      savingPolicy: 'Saving the policy',
      restorePolicy: words('Putting the policy back', 'The saved policy is in force again'),
    },
    atStep: (step: string, note: string) => `${step}: ${note}`,
    failed: (title: string, problem: string) => `${title} did not succeed. ${problem}`,
    unconfirmed: (title: string) =>
      `${title}: no answer yet. The app says how it went once the server is back.`,
    withCaveat: (done: string, caveat: string) => `${done}. ${caveat}`,
    progress: (done: number, total: number) => `${figure(done)} of ${counted(total, 'step')} done`,
    unfinished: (title: string) => `${title} did not finish`,
    several: (count: number) => counted(count, 'change'),
    stages: { running: 'Working', finished: 'Finished', stopped: 'Stopped' },
    noneUnfinished: 'This change has finished, or was left as it is.',
    unfinishedHint: 'What is done stays done. Nothing resumes by itself.',
    halfRenamedHint:
      'The policy is set up for this rename, and some of the user’s access may be paused. Finish the rename or undo it.',
    didNotHold:
      'The server accepted this, but no longer shows it. Someone else may have changed it at the same time.',
    policyReplaced: 'The server accepted it, but another save has replaced it already.',
    needsPolicy: (reason: string) => `This needs the policy, which cannot be read. ${reason}`,
    policyWouldOverflow: 'This would take the policy past the limit of 1 MiB. Shorten the policy first.',
    review: 'Review',
    finish: 'Finish',
    undo: 'Undo',
    undoTooSoon: (seconds: number) =>
      `The rename got no answer, and may still be carried out. Finish it now, or undo it in ${counted(seconds, 'second')}.`,
    renamedAfterAll: (name: string) =>
      `The user has been renamed to ${name} after all, so the rename can only be finished.`,
    leave: 'Leave it as it is',
    leaveTitle: 'Leave this unfinished?',
    leaveBody: 'What was done stays done, and the app stops reminding you.',
    leaveRenameBody:
      'What was done stays done. The rename’s comments stay in the policy, with any access that they pause, until you edit them in the text view.',
    unreadable: 'The record of unfinished changes cannot be read',
    busy: 'Another change was still running, so this one was not sent.',
    settleFirst: (title: string) => `${title} did not finish. Settle that first, from the Overview.`,
    otherRename:
      'The policy is set up for a rename from another device. Finish that one first, or take its comments out in the text view.',
  },
  comeback: {
    expiry: (node: string) => `${node} is no longer expired`,
    expiryHint:
      'This release forgets an expiry when it restarts. To lock the device out for good, delete it.',
    route: (route: string, node: string) => `${route.replace(/^the/, 'The')} is approved again on ${node}`,
    routeHint: 'This release brings a node’s last route back when it restarts.',
    expireAgain: 'Expire again',
    withdrawAgain: 'Withdraw again',
    accept: 'Let it stay',
  },
  policyDoubt: {
    refused: 'A policy that the server refused is still in force',
    unanswered: 'An upload that got no answer may be in force',
    hint: 'The server shows its saved policy, but is not known to run on it. Until that is put back, devices may be unable to join.',
    restore: 'Put the saved policy back',
    putBack: 'The previous policy is in force again.',
    putBackAllowAll:
      'There was no policy to put back, so one that allows all traffic, as before, is in force.',
    notPutBack: 'The refused policy is still in force, and could not be replaced.',
  },
};
