/** A browser has no keychain, so tokens last only as long as their tab. */
export const secretStorage = {
  read: async (key: string): Promise<string | null> => sessionStorage.getItem(key),
  write: async (key: string, value: string): Promise<void> => sessionStorage.setItem(key, value),
  remove: async (key: string): Promise<void> => sessionStorage.removeItem(key),
};
