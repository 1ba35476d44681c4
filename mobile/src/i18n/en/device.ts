export const device = {
  pushChannelName: 'Work orders',
  pickDate: 'Choose a date',
  pickTime: 'Choose a time',
} as const;
