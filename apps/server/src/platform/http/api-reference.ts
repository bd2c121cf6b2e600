import type { FastifyInstance } from 'fastify';

const PATHS = { document: '/api/openapi.json', page: '/api/docs' };

/** Serves the OpenAPI document and its reference page from an app that the first request loads. */
export function registerApiReference(app: FastifyInstance): void {
  let referenceApp: Promise<FastifyInstance> | undefined;
  for (const path of [PATHS.document, PATHS.page, `${PATHS.page}/*`]) {
    app.get(path, async (request, reply) => {
      referenceApp ??= import('./api-reference-app').then(({ createApiReferenceApp }) =>
        createApiReferenceApp(PATHS),
      );
      const loadedApp = await referenceApp;
      reply.hijack();
      loadedApp.routing(request.raw, reply.raw);
    });
  }
}
