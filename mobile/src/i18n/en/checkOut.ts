export const checkOut = {
  title: 'Where is the car parked?',
  nowAt: 'now at {{location}}',
  nextStop: 'next stop {{station}}',
  lastUsed: 'Last used',
  current: 'Current',
  freeText: 'Somewhere else',
  firstLocation: 'For example Lot A',
  confirm: 'Check out to {{location}}',
  confirmWithoutLocation: 'Check out',
  saved: '{{regNo}} is checked out to {{location}}',
} as const;
