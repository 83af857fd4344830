import { DEVICE_PREFIX } from '../Core/storageKeys';
import { deviceSettingsChanged } from '../Redux/deviceSlice';

export const loadDeviceSettings =
  () =>
  async (dispatch, _getState, { storage, services }) => {
    const stored = await storage.readRecords(DEVICE_PREFIX);
    const serverUrl = services.config.serverUrl ?? stored.serverUrl ?? null;
    dispatch(deviceSettingsChanged({ ...stored, serverUrl }));
  };

export const saveDeviceSettings =
  changes =>
  async (dispatch, _getState, { storage }) => {
    await storage.writeRecords(
      Object.entries(changes).map(([name, value]) => [
        DEVICE_PREFIX + name,
        value,
      ]),
    );
    dispatch(deviceSettingsChanged(changes));
  };
