import { chartEndpoints } from './chart';
import { invitationEndpoints } from './invitations';
import { moveEndpoints } from './moves';
import { offboardingEndpoints } from './offboarding';
import { recordEndpoints } from './records';

export * from './chart';
export * from './invitations';
export * from './moves';
export * from './offboarding';
export * from './records';

export const peopleEndpoints = {
  ...recordEndpoints,
  ...invitationEndpoints,
  ...moveEndpoints,
  ...offboardingEndpoints,
  ...chartEndpoints,
};
