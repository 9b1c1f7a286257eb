import type { FormKind, FormStatus, LeaveType } from '@hr-approval/core';

import type { IconName } from './icons';
import type { Tone } from './theme';

export const statusTones: Record<FormStatus, Tone> = {
  draft: 'neutral',
  pending: 'info',
  approved: 'success',
  rejected: 'danger',
  returned: 'warning',
  withdrawn: 'neutral',
};

export const kindIcons: Record<FormKind, IconName> = { leave: 'event', disciplinary: 'gavel' };

export const leaveTypeIcons: Record<LeaveType, IconName> = {
  annual: 'beach-access',
  sick: 'medical-services',
  unpaid: 'money-off',
  excuse: 'event-note',
};
