export const overview = {
  overview: {
    nodes: 'Nodes',
    total: 'Total',
    online: 'Online',
    expired: 'Expired',
    tailnet: 'Tailnet',
    users: 'Users',
    pendingRoutes: 'Routes pending approval',
    server: 'Server',
    version: 'Server version',
    lastRefresh: 'Last refresh',
  },
};
