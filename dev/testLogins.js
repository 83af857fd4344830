import { ROLE_LABELS } from '@kelpie/rules/users/userLabels';

export const TEST_PASSWORD = 'kelpie-test-login';

export const TEST_USERS = {
  sam: {
    name: 'Sam Taylor',
    email: 'sam@innerwest.example',
    phone: '0491 570 156',
    role: 'tech',
  },
  alex: {
    name: 'Alex Nguyen',
    email: 'alex@innerwest.example',
    phone: '(02) 5550 0140',
    role: 'admin',
  },
  priya: {
    name: 'Priya Nair',
    email: 'priya@innerwest.example',
    phone: '0491 570 157',
    role: 'tech',
  },
  marco: {
    name: 'Marco Rossi',
    email: 'marco@rossi.example',
    phone: '0491 570 158',
    role: 'tech',
    isContractor: true,
  },
};

export function listTestLogins() {
  return Object.values(TEST_USERS).map(user => ({
    name: user.name,
    roleLabel: user.isContractor ? 'Contractor' : ROLE_LABELS[user.role],
    email: user.email,
    password: TEST_PASSWORD,
  }));
}
