export const photos = {
  photo: 'Photo',
  taggedPhoto: '{{tag}} photo',
  thumbnail: {
    uploaded: '{{photo}} by {{name}}',
    pending: '{{photo}} by {{name}}, pending',
    failed: '{{photo}} was not uploaded. Retry',
  },
  showAll: 'Show all {{count}} photos',
  notArrived: 'Photo on its way',
  notArrivedShort: 'On its way',
  emptyTitle: 'No photos yet',
  emptyMessage: 'Photos of this vehicle from every station appear here.',
  viewer: {
    position: '{{position}} of {{count}}',
    previous: 'Previous photo',
    next: 'Next photo',
    unavailableTitle: 'Could not load this photo',
    missingTitle: 'Photo not found',
    missingMessage: 'It may have been deleted with its note.',
  },
  camera: {
    title: 'Vehicle camera',
    shutter: 'Take photo',
    takenTag: '{{tag}}, already photographed',
    lastPhoto: 'View last photo',
    flashOn: 'Turn flash on',
    flashOff: 'Turn flash off',
    saved_one: '{{count}} photo saved',
    saved_other: '{{count}} photos saved',
    captureFailed:
      'That photo was not saved. Check that this phone has free storage, then take it again.',
    deniedTitle: 'Camera access is off',
    deniedMessage:
      'Prepline needs the camera to photograph the vehicle. You can allow it in your phone’s settings.',
    allow: 'Allow camera',
    brokenTitle: 'The camera did not start',
    brokenMessage: 'Close other apps that use the camera, then try again.',
  },
  scanner: {
    title: 'Scan VIN',
    hint: 'Point at the barcode on the door frame or under the windscreen',
    notVin: 'That barcode is not a VIN. Try another one on the label.',
    deniedMessage:
      'Prepline needs the camera to read the barcode. You can allow it in your phone’s settings, or type the VIN.',
    typeInstead: 'Type it instead',
  },
} as const;
