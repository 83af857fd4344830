export const ROLE_LABELS = { tech: 'Technician', admin: 'Admin' };

export function getDeviceLabel({ deviceName }) {
  return deviceName || 'Unnamed device';
}
