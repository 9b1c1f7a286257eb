export { OwnProfile as default } from '@/components/profile/own-profile';
