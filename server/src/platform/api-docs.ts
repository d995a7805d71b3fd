import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { API_PREFIX, type Endpoint } from '@mohar/domain/contract/endpoint';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import type { FastifyInstance } from 'fastify';
import type { Schema } from 'yup';

const UPLOAD = {
  'multipart/form-data': {
    schema: {
      type: 'object',
      required: ['file'],
      properties: { file: { type: 'string', format: 'binary' } },
    },
  },
};

type JsonSchema = ReturnType<typeof convertSchema>;

/** yup gives every object a default, which the page would show as its example, and free-form JSON no type. */
function tidy(schema: JsonSchema): JsonSchema {
  if (schema.properties) delete schema.default;
  if (schema.type?.length === 0) delete schema.type;
  for (const inner of [...Object.values(schema.properties ?? {}), schema.items].flat())
    if (typeof inner === 'object') tidy(inner);
  return schema;
}

function jsonSchemaOf(schema: Schema): JsonSchema {
  return tidy(convertSchema(schema, { context: { now: new Date() } }));
}

function contentOf(schema: Endpoint['response']): object {
  return typeof schema === 'string'
    ? { [schema]: {} }
    : { 'application/json': { schema: jsonSchemaOf(schema) } };
}

function parametersOf(place: 'path' | 'query', fields?: Schema): object[] {
  const { properties = {}, required = [] } = fields ? jsonSchemaOf(fields) : {};
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    schema,
    required: required.includes(name),
  }));
}

function operationOf({ path, summary, roles, params, query, body, upload, response }: Endpoint): object {
  const content = upload ? UPLOAD : body && contentOf(body);
  return {
    summary,
    tags: [path.split('/')[1]],
    description: `For: ${typeof roles === 'string' ? roles.replace('_', ' ') : roles.join(', ')}`,
    security: typeof roles === 'string' ? [] : [{ session: [] }],
    parameters: [...parametersOf('path', params), ...parametersOf('query', query)],
    requestBody: content && { required: true, content },
    responses: {
      200: { description: 'Done', content: contentOf(response) },
      '4XX': { description: 'Refused: `{ code, message, fields? }`, with a message for each field at fault' },
    },
  };
}

/** Shared by every server in the process. */
const operations = new WeakMap<Endpoint, object>();

export async function serveApiDocs(http: FastifyInstance, endpoints: Endpoint[]): Promise<void> {
  const paths: Record<string, object> = {};
  for (const endpoint of endpoints) {
    const path = API_PREFIX + endpoint.path.replace(/:(\w+)/g, '{$1}');
    if (!operations.has(endpoint)) operations.set(endpoint, operationOf(endpoint));
    paths[path] = { ...paths[path], [endpoint.method.toLowerCase()]: operations.get(endpoint) };
  }
  await http.register(swagger, {
    mode: 'static',
    specification: {
      document: {
        openapi: '3.1.0',
        info: {
          title: 'Mohar API',
          version: '1',
          description: 'Amounts are in paise. Dates are calendar dates in India.',
        },
        components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
        paths,
      },
    },
  });
  await http.register(swaggerUi, {
    routePrefix: `${API_PREFIX}/docs`,
    theme: { title: 'Mohar API' },
    uiConfig: { layout: 'BaseLayout', tagsSorter: 'alpha' },
  });
}
