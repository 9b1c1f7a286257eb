export { PersonEntitlementsScreen as default } from '@/components/entitlements/person-entitlements-screen';
