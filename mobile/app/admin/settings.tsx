export { SettingsScreen as default } from '@/components/calendar/settings-screen';
