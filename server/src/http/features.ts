import { authRoutes } from '../auth/routes';
import { chainRoutes } from '../chains/routes';
import { entitlementRoutes } from '../entitlements/routes';
import type { Api } from './api';
import { systemRoutes } from './system-routes';

/** Every feature's routes. */
export const features: ((api: Api) => void)[] = [
  systemRoutes,
  authRoutes,
  chainRoutes,
  entitlementRoutes,
  // One line for each feature.
];
