export const profile = {
  balance: 'Annual leave left in {{year}}',
  used: '{{used}} of {{total}} used',
  organisation: 'Organisation',
  unit: 'Unit',
  manager: 'Manager',
  login: 'Login',
  standIns: 'Stand-ins',
  standInsHint: 'Who decides for you while you are away',
  team: 'My team',
  test: 'Show a test notification',
  testTitle: 'This is a test notification',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: 'The forms saved for offline reading are removed from this device.',
  signOutWithDrafts:
    'Some drafts are only on this device. They are kept here for your next sign-in, and nobody else sees them.',
};
