export { EntitlementsScreen as default } from '@/components/entitlements/entitlements-screen';
