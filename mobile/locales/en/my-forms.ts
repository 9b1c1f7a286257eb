export const myForms = {
  empty: 'No forms yet',
  emptyHint: 'Your requests appear here, each with its status.',
  createFirst: 'Create your first leave request',
  noDates: 'No dates yet',
  onDevice: 'Saved on this device',
  twoVersions: 'Changed in two places',
};
