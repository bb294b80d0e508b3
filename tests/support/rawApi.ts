/** Calls a server's API without the app's client. Throws the server's words if it refuses. */
export const rawApi = (url, apiKey) => async (method, route, body?) => {
  const reply = await fetch(`${url}/api/v1${route}`, {
    method,
    // A kept connection would not outlive a restart.
    headers: { Authorization: `Bearer ${apiKey}`, 'Content-Type': 'application/json', Connection: 'close' },
    body: body && JSON.stringify(body),
  });
  if (!reply.ok) throw new Error(`${method} ${route}: ${reply.status} ${await reply.text()}`);
  return reply.json();
};

export const succeeds = (attempt) =>
  attempt.then(
    () => true,
    () => false,
  );

/** Users and nodes by name, addressed as each release wants. */
export function rawWrites({ send, minor }) {
  const userId = async (name) => (await send('GET', '/user')).users.find((user) => user.name === name).id;
  const userPath = async (name) => `/user/${minor === 23 ? name : await userId(name)}`;
  const nodePath = async (name) =>
    `/node/${(await send('GET', '/node')).nodes.find((node) => node.givenName === name).id}`;
  return {
    putPolicy: (policy) =>
      send('PUT', '/policy', { policy: typeof policy === 'string' ? policy : JSON.stringify(policy) }),
    createUser: (name, profile = {}) => send('POST', '/user', { name, ...profile }),
    renameUser: async (name, newName) => send('POST', `${await userPath(name)}/rename/${newName}`),
    deleteUser: async (name) => send('DELETE', await userPath(name)),
    renameNode: async (name, newName) => send('POST', `${await nodePath(name)}/rename/${newName}`),
    expireNode: async (name) => send('POST', `${await nodePath(name)}/expire`),
    deleteNode: async (name) => send('DELETE', await nodePath(name)),
    moveNode: async (name, owner) =>
      send('POST', `${await nodePath(name)}/user?user=${minor === 23 ? owner : ''}`, {
        user: minor >= 26 ? await userId(owner) : owner,
      }),
  };
}
