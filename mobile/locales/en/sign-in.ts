export const signIn = {
  lead: 'Ask for leave and decide on approvals, wherever you are.',
  code: 'Organisation code',
  codeHint: 'Your HR office gives you this code.',
  codeMissing: 'Enter your organisation code.',
  action: 'Sign in',
  demo: 'Try the sample company',
  unknownCode: 'No organisation has this code. Check it with your HR office.',
  refused: 'Sign-in was refused. Try again, or ask your HR office.',
  blocked: 'The sign-in page could not be opened. Allow pop-ups and try again.',
  expired: 'Your session has ended. Sign in again; your drafts are kept.',
  language: 'Language',
};
