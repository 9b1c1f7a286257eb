import { authRoutes } from '../auth/routes';
import type { Api } from './api';
import { systemRoutes } from './system-routes';

/** Every feature's routes. */
export const features: ((api: Api) => void)[] = [
  systemRoutes,
  authRoutes,
  // One line for each feature.
];
