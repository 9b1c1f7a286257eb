export { OffboardingScreen as default } from '@/components/people/offboarding-screen';
