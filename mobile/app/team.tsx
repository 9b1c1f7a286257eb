export { TeamScreen as default } from '@/components/chart/team-screen';
