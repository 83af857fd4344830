const STORAGE_KEY = 'kelpie.keychain.refreshToken';

export const keychain = {
  getRefreshToken: async () => localStorage.getItem(STORAGE_KEY),
  setRefreshToken: async token => localStorage.setItem(STORAGE_KEY, token),
  clearRefreshToken: async () => localStorage.removeItem(STORAGE_KEY),
};
