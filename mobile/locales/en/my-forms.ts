export const myForms = {
  empty: 'No forms yet',
  emptyHint: 'Your requests appear here, each with its status.',
  createFirst: 'Create your first leave request',
  noDates: 'No dates yet',
  sent: 'Submitted {{date}}',
  begun: 'Started {{date}}',
  step: 'Step {{step}} of {{total}}',
  files_one: '{{count}} attachment',
  files_other: '{{count}} attachments',
  needsApprover: 'Needs an approver',
  onDevice: 'Saved on this device',
  twoVersions: 'Changed in two places',
  corrected: {
    shorten: 'Shortened',
    recount: 'Recounted',
    cancel: 'Cancelled',
  },
};
