export { admin } from './admin';
export { audit } from './audit';
export { common } from './common';
export { problems } from './problems';
export { signIn } from './sign-in';
export { units } from './units';
export { words } from './words';
