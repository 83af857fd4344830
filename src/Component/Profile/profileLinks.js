/** The links that an admin also has for every other user. */
export const ACCOUNT_LINKS = [
  { icon: 'draw-pen', title: 'Email signature', route: 'Signature' },
  { icon: 'cellphone-lock', title: 'Signed-in devices', route: 'Devices' },
];

/** Profile's links, by section. A link is `{ icon, title, route }`. */
export const PROFILE_SECTIONS = [
  {
    title: 'Your account',
    links: [
      ...ACCOUNT_LINKS,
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
      {
        icon: 'bell-outline',
        title: 'Notification settings',
        route: 'NotificationSettings',
      },
      { icon: 'sync', title: 'Sync', route: 'Sync' },
    ],
  },
  {
    title: 'Admin',
    isAdminOnly: true,
    links: [
      { icon: 'account-group-outline', title: 'Users', route: 'Users' },
      { icon: 'domain', title: 'Business settings', route: 'Business' },
      { icon: 'history', title: 'Activity log', route: 'AuditLog' },
      { icon: 'email-outline', title: 'Mailbox', route: 'Mailbox' },
      {
        icon: 'message-flash-outline',
        title: 'Saved replies',
        route: 'SavedReplies',
      },
      { icon: 'tag-multiple-outline', title: 'Price list', route: 'PriceList' },
      { icon: 'file-upload-outline', title: 'Import', route: 'Import' },
    ],
  },
];
