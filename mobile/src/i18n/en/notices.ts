export const notices = {
  title: 'Notifications',
  markAllRead: 'Mark all read',
  unread: 'Unread',
  empty: {
    title: 'No notifications yet',
    message: 'You hear here when a car at one of your stations can be booked or is ready to start.',
    noStations: 'Notifications are about your stations, and you do not belong to one yet.',
    chooseStations: 'Choose my stations',
    goToOrders: 'Go to Orders',
  },
  loadMoreFailed: 'Could not load older notifications',
  prompt: {
    title: 'Know when a car is yours',
    message: 'Prepline notifies you about work at your own stations, and nothing else.',
    bookable: 'A car can be booked',
    bookableHint: 'As soon as the step before yours is finished',
    ready: 'A car is ready to start',
    readyHint: '{{minutes}} minutes before its booked time',
    allow: 'Turn on notifications',
    decline: 'Not now',
  },
} as const;
