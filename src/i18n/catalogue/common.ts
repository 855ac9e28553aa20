export const commonText = {
  appName: 'Dawnline',
  tabs: { index: 'Today', trends: 'Trends', settings: 'Settings' },
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  dismiss: 'Dismiss',
  save: 'Save',
  retry: 'Try again',
  openSettings: 'Open Settings',
  references: 'References',
  loadingNights: 'Opening your nights',
  notSaved: 'This could not be saved. Free some space on your device, then try again.',
  storageFailed:
    'Dawnline could not use its storage, so the latest change was not saved. Free some space on your device, then try again.',
  foundUnreadable:
    'A stored record could not be read. It has been kept aside, and everything else is here.',
  recovery: {
    title: 'Something went wrong',
    body: 'This screen could not be shown. Your nights and your journal are still on this device.',
  },
  storageClosed: {
    title: 'Your nights could not be opened',
    body: 'The device’s storage did not answer. Nothing has been changed or deleted.',
  },
};
