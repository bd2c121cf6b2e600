import { endpoints } from '@sdc/contracts';
import type { Database } from '../../../platform/database/database';
import { registerEndpoint, type HttpApp } from '../../../platform/http/register-endpoint';
import type { AdminUserService } from './admin-users.service';
import { listUsers } from './user-list';

export function registerAdminUserRoutes(
  app: HttpApp,
  database: Database,
  service: AdminUserService,
): void {
  registerEndpoint(app, endpoints.listUsers, ({ query }) => listUsers(database, query));

  registerEndpoint(app, endpoints.createUser, ({ userId, body }) =>
    service.createUser(userId, body),
  );

  registerEndpoint(app, endpoints.updateUser, ({ userId, params, body }) =>
    service.updateUser(userId, params.id, body),
  );

  registerEndpoint(app, endpoints.resetUserPassword, ({ userId, params, body }) =>
    service.resetPassword(userId, params.id, body.password),
  );

  registerEndpoint(app, endpoints.deleteUser, ({ userId, params }) =>
    service.deleteUser(userId, params.id),
  );
}
