export const planning = {
  create: {
    title: 'Create',
    vehicleHint: 'A car that has arrived, with the work it needs',
    orderHint: 'One job on a car that is already here',
  },
  setup: {
    title: 'Add a station first',
    message:
      'Every work order goes to a station, such as your workshop. Add a facility and its stations in Admin.',
    action: 'Set up stations',
  },
  step: {
    station: 'Station',
    description: 'Description',
    descriptionPlaceholder: 'What needs to be done?',
    expectedTime: 'Expected time',
  },
  checklist: {
    label: 'Checklist (optional)',
    item: 'Checklist item {{number}}',
    placeholder: 'What should be checked?',
    add: 'Add checklist item',
    remove: 'Remove checklist item {{number}}',
    full: 'A checklist holds at most {{count}} items.',
  },
  order: {
    vehicle: 'Vehicle',
    sequence: 'Sequence number',
    dependsOn: 'Depends on',
    noDependency: 'Nothing',
    noDependencyHint: 'Can be booked at once',
    bookableHint: 'The station is notified and can book it at once.',
    waitingHint: 'Waits until {{station}} is done.',
    cycle: 'That step already waits for this one. Choose another.',
  },
  vehiclePicker: {
    title: 'Choose a vehicle',
    placeholder: 'Choose a vehicle',
  },
  newVehicle: {
    title: 'New vehicle',
    facility: 'Facility',
    location: 'Location',
    noLocation: 'Not set',
    save: 'Save vehicle',
    saveWithOrders_one: 'Create with {{count}} work order',
    saveWithOrders_other: 'Create with {{count}} work orders',
    saved: '{{regNo}} added',
    savedWithOrders_one: '{{regNo}} added with {{count}} work order',
    savedWithOrders_other: '{{regNo}} added with {{count}} work orders',
  },
  duplicate: {
    title: '{{regNo}} is already registered',
    inPreparation: 'It is in preparation now. Open it to see its flow or add work.',
    returning:
      'Its last preparation is finished. If the car has come back, start a new one. Its history is kept.',
    open: 'Open vehicle',
    use: 'Use this vehicle',
    startWithTemplate: 'New preparation: {{template}}',
  },
  templates: {
    label: 'Work to do',
    none: 'Add work later',
    noneHint: 'No work orders yet',
    emptyHint: 'Templates in Admin create all of a car’s work orders at once.',
  },
  newOrder: {
    title: 'New work order',
    saveAndAddNext: 'Save and add next',
    saved: 'Work order for {{station}} created',
    newPreparation: 'This car’s last preparation is finished, so this order starts a new one.',
  },
  editStep: {
    title: 'Edit step',
    saved: 'Step saved',
    bookingDropped: 'Changing the station removes the booking.',
    conflictMessage:
      'The form now shows their changes together with yours. Check it and save again.',
    startedTitle: 'This step can no longer be changed',
    startedMessage:
      'Only a step that has not started can be corrected. This one is now: {{status}}.',
  },
  insertStep: {
    title: 'Insert step before',
    hint: '{{station}} will wait until the new step is done.',
    save: 'Insert step',
    saved: 'Step inserted',
    conflictMessage: 'The step above is now up to date. Check it and insert again.',
  },
} as const;
