export const TEST_PASSWORD = 'prepline-dev';

export const TEST_LOGINS = {
  omar: {
    email: 'omar@northgate.example',
    displayName: 'Omar Berg',
    description: 'Coordinator',
  },
  sara: {
    email: 'sara@northgate.example',
    displayName: 'Sara Lind',
    description: 'Mechanic, with stations in two facilities',
  },
  mika: {
    email: 'mika@northgate.example',
    displayName: 'Mika Aalto',
    description: 'Detailing and photos',
  },
  jonas: {
    email: 'jonas@northgate.example',
    displayName: 'Jonas Ek',
    description: 'Inspection and body shop',
  },
  erik: {
    email: 'erik@northgate.example',
    displayName: 'Erik Holm',
    description: 'Removed member: not linked to a dealer',
  },
  nina: {
    email: 'nina@southbank.example',
    displayName: 'Nina Ström',
    description: 'Coordinator of an empty dealer',
  },
};
export type LoginName = keyof typeof TEST_LOGINS;
