import { endpoints } from '@sdc/contracts';
import { z } from 'zod';
import type { Database } from '../../../platform/database/database';
import { runTransaction } from '../../../platform/database/transaction';
import { getClientAddress } from '../../../platform/http/client-address';
import { registerEndpoint, type HttpApp } from '../../../platform/http/register-endpoint';
import type { AccountsModule } from '../../accounts';
import type { FirstRunService } from '../first-run.service';
import { parseCursor, splitPage } from '../page-cursor';
import type { ServerStatusService } from './server-status.service';

interface ServerRouteDependencies extends Pick<
  AccountsModule,
  'adminActionLog' | 'signupPolicyService'
> {
  database: Database;
  firstRunService: FirstRunService;
  statusService: ServerStatusService;
}

export function registerServerRoutes(app: HttpApp, dependencies: ServerRouteDependencies): void {
  const { adminActionLog, database, firstRunService, signupPolicyService, statusService } =
    dependencies;

  registerEndpoint(app, endpoints.getFirstRun, async () => ({
    isPending: await firstRunService.isPending(),
  }));

  registerEndpoint(app, endpoints.completeFirstRun, ({ body, request }) =>
    firstRunService.appointAdmin({ ...body, ipAddress: getClientAddress(request) }),
  );

  registerEndpoint(app, endpoints.getServerStatus, () => statusService.getStatus());

  registerEndpoint(app, endpoints.runServerChecks, async () => ({
    checks: await statusService.runChecks(),
  }));

  registerEndpoint(app, endpoints.setSignupPolicy, ({ userId, body }) =>
    runTransaction(database, ({ transaction }) =>
      signupPolicyService.savePolicy(transaction, userId, body.signupPolicy),
    ),
  );

  registerEndpoint(app, endpoints.listAdminActions, async ({ query: { cursor, limit } }) => {
    const actions = await adminActionLog.listActions(limit + 1, parseCursor(z.int(), cursor));
    const { rows, nextCursor } = splitPage(actions, limit, ({ id }) => Number(id));
    return { actions: rows, nextCursor };
  });
}
