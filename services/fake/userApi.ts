import { restoreAtRestart, tellEngine } from './engine';
import { newUser, nowOn, numericId, Refusal, type ApiRoute, type FakeState, type FakeUser } from './state';
import { userOnWire } from './wire';

const UNIQUE_FAILURE = 'constraint failed: UNIQUE constraint failed: users.name (2067)';

export function userNamed({ users }: FakeState, name: unknown): FakeUser {
  const found = users.filter((user) => user.name === name);
  if (found.length > 1) throw new Refusal(`expected exactly one user, found ${found.length}`);
  if (!found[0]) throw new Refusal('user not found');
  return found[0];
}

export function userWithId({ users }: FakeState, id: unknown): FakeUser {
  const wanted = numericId(id, 'id');
  const user = users.find((candidate) => candidate.id === wanted);
  if (!user) throw new Refusal('user not found');
  return user;
}

const addressedUser = (state: FakeState, segment: unknown): FakeUser =>
  (state.minor === 23 ? userNamed : userWithId)(state, segment);

function checkName({ minor, users }: FakeState, name: string, action: 'creating' | 'updating'): void {
  if (minor <= 24 && !/^[a-z0-9.-]{0,63}$/.test(name)) {
    throw new Refusal(
      `DNS segment should only be composed of lowercase ASCII letters numbers, hyphen and dots. ${name} doesn't comply with theses rules: invalid user name`,
    );
  }
  if (minor === 25 || minor === 26) {
    if (name.length < 2) throw new Refusal('username must be at least 2 characters long');
    if (/^\d/.test(name)) throw new Refusal('username cannot start with a number');
  }
  // Only local users' names are unique.
  if (users.some((user) => user.name === name && !user.provider)) {
    if (minor === 23) throw new Refusal('user already exists');
    if (action === 'updating') throw new Refusal((minor >= 27 ? 'updating user: ' : '') + UNIQUE_FAILURE);
    const context = minor >= 29 ? 'creating user: ' : minor >= 27 ? 'failed to create user: ' : '';
    throw new Refusal(`${context}creating user: ${UNIQUE_FAILURE}`, 500, minor >= 27 ? 13 : 2);
  }
}

function deletePreAuthKeys(state: FakeState, user: FakeUser): void {
  const { minor, nodes } = state;
  // 0.28 deletes everyone's keys.
  const joined = nodes.filter(
    ({ preAuthKey }) => preAuthKey && (minor === 28 || preAuthKey.owner === user.id),
  );
  if (joined.length > 0 && minor >= 24 && minor <= 27)
    throw new Refusal('constraint failed: FOREIGN KEY constraint failed (787)');
  for (const node of joined) {
    if (minor === 23) node.preAuthKey = null;
    else restoreAtRestart(state, node, { preAuthKey: null });
  }
}

export const userApi: ApiRoute[] = [
  {
    route: 'GET /user',
    answer(state, { query }) {
      if (state.minor >= 24 && query.has('id')) numericId(query.get('id'), 'id');
      return { users: state.users.map((user) => userOnWire(state, user)) };
    },
  },
  {
    route: 'POST /user',
    answer(state, { body: { name = '', displayName = '', email = '' } }) {
      checkName(state, String(name), 'creating');
      const profile = state.minor >= 24 ? { displayName: String(displayName), email: String(email) } : {};
      const user = newUser(state.nextUserId++, {
        name: String(name),
        ...profile,
        createdAt: new Date(nowOn(state)).toISOString(),
      });
      state.users.push(user);
      tellEngine(state, 'userCreated');
      return { user: userOnWire(state, user) };
    },
  },
  {
    route: 'POST /user/:/rename/:',
    answer(state, { params: [segment, name = ''] }) {
      const user = addressedUser(state, segment);
      if (user.provider === 'oidc' && (state.minor === 25 || state.minor === 26))
        throw new Refusal('cannot edit OIDC user');
      checkName(state, name, 'updating');
      user.name = name;
      tellEngine(state, 'userRenamed');
      // The lookup comes after the save, so a name that an OIDC user has is kept and then refused.
      return { user: userOnWire(state, userNamed(state, name)) };
    },
  },
  {
    route: 'DELETE /user/:',
    answer(state, { params: [segment] }) {
      const user = addressedUser(state, segment);
      const owned = state.nodes.filter(
        ({ owner, tags }) => owner === user.id && (state.minor <= 28 || tags.length === 0),
      );
      if (owned.length > 0) throw new Refusal('user not empty: node(s) found');
      deletePreAuthKeys(state, user);
      state.users = state.users.filter((other) => other !== user);
      tellEngine(state, 'userDeleted');
      return {};
    },
  },
];
