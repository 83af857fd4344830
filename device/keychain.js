import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const SERVICE = 'au.kelpie.app.refreshToken';

export const keychain = {
  getRefreshToken: async () => {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },

  setRefreshToken: async token => {
    // Both options let a locked phone refresh its session without a prompt.
    const result = await setGenericPassword('refreshToken', token, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error('The keychain did not store the refresh token');
    }
  },

  clearRefreshToken: async () => {
    await resetGenericPassword({ service: SERVICE });
  },
};
