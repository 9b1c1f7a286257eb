import { payrollEndpoints } from '@hr-approval/core';
import contentDisposition from 'content-disposition';

import type { Api } from '../http/api';
import { exportLeave } from './service';

export function payrollRoutes(api: Api): void {
  api.rawRoute(payrollEndpoints.leaveFile, async ({ reply, input, transact }) => {
    const { month } = input.query;
    const csv = await transact((scope) => exportLeave(scope, month));
    return reply
      .type('text/csv; charset=utf-8')
      .header('content-disposition', contentDisposition(`leave-${month}.csv`))
      .send(csv);
  });
}
