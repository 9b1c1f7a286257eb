export const notices = {
  empty: 'No notifications yet',
  emptyHint: 'You hear here when a form reaches you, or one of yours is decided.',
  markAll: 'Mark all as read',
  unread: 'Unread',
};
