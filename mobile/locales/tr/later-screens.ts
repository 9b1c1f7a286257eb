export { audit } from './audit';
export { calendar } from './calendar';
export { chains } from './chains';
export { entitlements } from './entitlements';
export { people } from './people';
export { payroll } from './payroll';
export { peopleImport } from './people-import';
export { units } from './units';
