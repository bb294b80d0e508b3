import { counted, listed } from './plural';

const routeVerb = (routers: string[]) => (routers.length === 1 ? 'routes' : 'route');

const CHECKING = 'Checking';

export const routes = {
  routes: {
    title: 'Routes',
    summary: (subnets: number, exitNodes: number) =>
      `${counted(subnets, 'subnet')}, ${counted(exitNodes, 'exit node')}`,
    searchHint: 'Address, host or router',
    filterLabel: 'Filter routes',
    filters: { all: 'All', trouble: 'In trouble', pending: 'Pending' },
    showAll: 'Show all routes',
    empty: 'No routes yet',
    emptyHint: 'A subnet or an exit node appears here once a device advertises it.',
    exitNodes: 'Exit nodes',
    named: (subnet: string, host: string | undefined) => (host ? `${host} (${subnet})` : subnet),
    on: (route: string, node: string) => `${route} on ${node}`,
    state: {
      up: 'Up',
      lastRouter: 'Last router',
      stalled: 'Not served',
      down: 'Down',
      checking: CHECKING,
      pending: 'Not approved',
      unused: 'Not in use',
    },
    router: {
      serving: 'Serving',
      standby: 'Standby',
      checking: CHECKING,
      offline: 'Offline',
      pending: 'Pending',
      unadvertised: 'Not advertised',
    },
    was: (state: string) => (state === CHECKING ? 'Not checked' : `Was ${state.toLowerCase()}`),
    keyExpired: 'key expired',
    seen: (when: string) => `seen ${when}`,
    approve: 'Approve',
    withdraw: 'Withdraw',
    approveTitle: (route: string, node: string) => `Approve ${route} on ${node}?`,
    withdrawTitle: (route: string, node: string) => `Withdraw ${route} on ${node}?`,
    givesNoAccess: (route: string) => `Approving ${route} changes nobody’s access.`,
    ifApproved: (route: string) => `If you approve ${route}`,
    caution: {
      noRouterLeft: (lost: string[]) =>
        `This takes away the last router for ${listed(lost)}. No other is online to take over.`,
      othersUnchecked: 'This may be its last router: the others were last checked a while ago.',
      shared: (routers: string[], node: string) =>
        `${listed(routers)} already ${routeVerb(routers)} this subnet. The server can hand its traffic to ${node}, so they have to be on the same network.`,
      inside: (subnet: string, routers: string[], node: string) =>
        `It lies inside ${subnet}, which ${listed(routers)} ${routeVerb(routers)}. Traffic for these addresses will go to ${node} instead.`,
      around: (subnet: string, routers: string[]) =>
        `It overlaps ${subnet}, which ${listed(routers)} ${routeVerb(routers)}. That traffic stays there while the smaller subnet is up.`,
    },
  },
};
