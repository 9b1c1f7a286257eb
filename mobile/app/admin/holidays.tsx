export { HolidaysScreen as default } from '@/components/calendar/holidays-screen';
