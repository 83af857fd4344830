import { createRecordOperation } from './recordOperation';

export const addNote = {
  ...createRecordOperation({
    section: 'notes',
    path: 'notes',
    getLocalFields: (_item, user) => ({ authorId: user.id }),
  }),

  describeItem: ({ body }) => ({
    icon: 'note-edit-outline',
    title: 'Internal note',
    detail: body.body,
  }),
};
