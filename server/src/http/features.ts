import { attachmentRoutes } from '../attachments/routes';
import { importRoutes } from '../import/routes';
import { payrollRoutes } from '../payroll/routes';
import { authRoutes } from '../auth/routes';
import { calendarRoutes } from '../calendar/routes';
import { chainRoutes } from '../chains/routes';
import { entitlementRoutes } from '../entitlements/routes';
import { delegationRoutes } from '../delegations/routes';
import { formRoutes } from '../forms/routes';
import { notificationRoutes } from '../notifications/routes';
import { peopleRoutes } from '../people/routes';
import { profileRoutes } from '../profile/routes';
import { unitRoutes } from '../units/routes';
import { oversightRoutes } from '../oversight/routes';
import type { Api } from './api';
import { systemRoutes } from './system-routes';

/** Every feature's routes. */
export const features: ((api: Api) => void)[] = [
  systemRoutes,
  authRoutes,
  chainRoutes,
  calendarRoutes,
  oversightRoutes,
  entitlementRoutes,
  profileRoutes,
  formRoutes,
  delegationRoutes,
  notificationRoutes,
  attachmentRoutes,
  importRoutes,
  payrollRoutes,
  peopleRoutes,
  unitRoutes,
];
