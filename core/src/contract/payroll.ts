import { z } from 'zod';

import { defineEndpoints } from './endpoint';

export const payrollEndpoints = defineEndpoints({
  leaveFile: {
    method: 'GET',
    path: '/admin/exports/leave',
    summary: "The payroll file: each person's approved leave in a month",
    access: 'admin',
    // It leaves an audit entry.
    mode: 'write',
    query: z.object({ month: z.string().regex(/^(19[7-9]|2[01]\d)\d-(0[1-9]|1[0-2])$/, 'Expected YYYY-MM') }),
    produces: 'text/csv',
  },
});
