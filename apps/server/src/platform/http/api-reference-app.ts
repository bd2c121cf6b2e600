import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { endpoints, errorResponseSchema, type Endpoint } from '@sdc/contracts';
import { fastify, type FastifyInstance, type FastifySchema } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { z } from 'zod';
import { PRODUCT_NAME, SERVER_VERSION } from '../config/config';
import { sendError, throwRouteNotFound } from './error-handler';

function describeAuthentication({ isPublic, tokenScope }: Endpoint): FastifySchema {
  if (isPublic) return { security: [] };
  if (tokenScope === undefined) return { security: [{ accessToken: [] }] };
  return {
    description: `Open to API tokens with the scope \`${tokenScope}\`.`,
    security: [{ accessToken: [] }, { apiToken: [tokenScope] }],
  };
}

function describeEndpoint(operationId: string, endpoint: Endpoint): FastifySchema {
  const { path, summary, params, query, body, successStatus, response } = endpoint;
  return {
    operationId,
    summary,
    tags: path.replace(/^\/(api\/)?/, '').split('/', 1),
    ...describeAuthentication(endpoint),
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(endpoint.contentType && { consumes: [endpoint.contentType] }),
    response: {
      [successStatus]: response ?? z.undefined().describe('No content'),
      default: errorResponseSchema.describe('Refusal or failure'),
    },
  };
}

export async function createApiReferenceApp(paths: {
  document: string;
  page: string;
}): Promise<FastifyInstance> {
  const app = fastify();
  app.setErrorHandler(sendError).setNotFoundHandler(throwRouteNotFound);
  app.setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: PRODUCT_NAME, version: SERVER_VERSION },
      components: {
        securitySchemes: {
          accessToken: { type: 'http', scheme: 'bearer', description: 'From `/auth/signin`.' },
          apiToken: {
            type: 'http',
            scheme: 'bearer',
            description: 'From Settings in the app. The scope `control` includes `read`.',
          },
        },
      },
    },
    transform: jsonSchemaTransform,
  });
  await app.register(swaggerUi, {
    routePrefix: paths.page,
    theme: { title: `${PRODUCT_NAME} API` },
    uiConfig: { layout: 'BaseLayout' },
  });
  // These routes only supply their schemas; the main app handles their requests.
  for (const [name, endpoint] of Object.entries<Endpoint>(endpoints)) {
    const schema = describeEndpoint(name, endpoint);
    app.route({ method: endpoint.method, url: endpoint.path, schema, handler: () => null });
  }
  app.get(paths.document, { schema: { hide: true } }, () => app.swagger());
  await app.ready();
  return app;
}
