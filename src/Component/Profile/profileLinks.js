/** Profile's links, by section. A link is `{ icon, title, route }`. */
export const PROFILE_SECTIONS = [
  {
    title: 'Your account',
    links: [
      {
        icon: 'lock-outline',
        title: 'Change password',
        route: 'ChangePassword',
      },
    ],
  },
  {
    title: 'This phone',
    links: [
      // Notifications
      // Sync
    ],
  },
  {
    title: 'Admin',
    isAdminOnly: true,
    links: [
      // Team and business
      // Mail
      // Prices
      // Import
    ],
  },
];
