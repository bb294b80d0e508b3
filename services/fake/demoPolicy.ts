// Worth finding: guest, who has no device yet, may reach the whole database and priya none of it,
// and the developers' SSH rule covers the database, whose port 22 is closed to them.
export const DEMO_POLICY = `{
  "groups": {
    "group:admins": ["ana@"],
    "group:dev": ["ana@", "kenji@", "priya@example.com"],
    "group:family": ["marta@"],
  },
  "tagOwners": {
    "tag:server": ["group:admins"],
    "tag:db": ["group:admins", "kenji@"],
  },
  "hosts": {
    "home-lan": "192.168.1.0/24",
    "office-lan": "10.10.0.0/16",
    "cabin-lan": "192.168.50.0/24",
    "nas": "100.64.0.4",
  },
  "acls": [
    // Admins reach everything.
    {"action": "accept", "src": ["group:admins"], "dst": ["*:*"]},
    // Developers reach the staging servers.
    {"action": "accept", "src": ["group:dev"], "dst": ["tag:server:22,80,443", "office-lan:443"]},
    {"action": "accept", "src": ["kenji@"], "dst": ["tag:db:5432"]},
    // Films and the printer.
    {"action": "accept", "src": ["group:family"], "dst": ["nas:8096", "home-lan:631", "cabin-lan:80"]},
    // Just for the migration.
    {"action": "accept", "src": ["guest@"], "dst": ["tag:db:*"]},
  ],
  "ssh": [
    {"action": "accept", "src": ["group:admins"], "dst": ["tag:server"], "users": ["root"]},
    {"action": "accept", "src": ["group:dev"], "dst": ["tag:server", "tag:db"], "users": ["deploy"]},
  ],
}
`;
