export { WorkWeekScreen as default } from '@/components/calendar/settings-screen';
