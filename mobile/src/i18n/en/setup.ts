export const setup = {
  title: 'Get set up',
  progress: '{{completeCount}} of {{stepCount}}',
  completeStep: '{{step}}, done',
  nextStep: 'Next: {{step}}',
  firstVehicle: 'Add a vehicle',
  steps: {
    facility: 'Add a facility',
    stations: 'Add stations',
    locations: 'Add parking locations',
    team: 'Invite your team',
  },
} as const;
