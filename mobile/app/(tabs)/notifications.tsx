export { NotificationHistory as default } from '@/components/notifications/notification-history';
