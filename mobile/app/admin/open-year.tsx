export { OpenYearScreen as default } from '@/components/entitlements/open-year-screen';
