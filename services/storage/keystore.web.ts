import type { Keystore } from './keystore';

/** A browser has no keystore, so the preview keeps keys for the life of the tab. */
export const keystore: Keystore = {
  get: async (name) => sessionStorage.getItem(name),
  set: async (name, value) => sessionStorage.setItem(name, value),
  remove: async (name) => sessionStorage.removeItem(name),
};
