export const ROLE_LABELS = { tech: 'Technician', admin: 'Admin' };

/** "Technician", or "Technician · Contractor". */
export function getRoleLabel({ role, isContractor }) {
  return isContractor ? `${ROLE_LABELS[role]} · Contractor` : ROLE_LABELS[role];
}

export function getDeviceLabel({ deviceName }) {
  return deviceName || 'Unnamed device';
}
