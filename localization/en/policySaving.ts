import { counted } from './plural';

export const policySaving = {
  saving: {
    summaryTitle: 'Save these changes?',
    added: (count: number) => `${counted(count, 'rule')} added`,
    removed: (count: number) => `${counted(count, 'rule')} removed`,
    changed: (count: number) => `${counted(count, 'rule')} changed`,
    was: (rule: string) => `was ${rule}`,
    reordered: 'Rules reordered',
    alsoChanged: (sections: string[]) => `Other sections changed: ${sections.join(', ')}`,
    onlyLayout: 'Only comments or layout changed.',
    traffic: {
      all: 'After this save, all traffic is allowed.',
      listed: 'After this save, only what these rules allow gets through.',
      none: 'After this save, all traffic is denied.',
    },
    trafficWas: {
      all: 'Today all traffic is allowed.',
      listed: 'Today only what the rules allow gets through.',
      none: 'Today all traffic is denied.',
    },
    upload: 'Upload',
    saved: 'Policy saved',
    fixFirst: 'Fix this before saving',
    conflictTitle: 'Policy changed on server',
    conflictBody:
      'The policy has been saved since you opened it. Reload drops your changes; Overwrite drops that save.',
    overwriteEffect: 'Overwriting does this to their version:',
    reload: 'Reload',
    overwrite: 'Overwrite',
  },
};
