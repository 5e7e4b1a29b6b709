import fc from 'fast-check';

interface JsonSchema {
  type?: string;
  format?: string;
  pattern?: string;
  enum?: unknown[];
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  required?: string[];
  minimum?: number;
}

export interface Operation {
  method: string;
  path: string;
  security?: unknown[];
  parameters?: { in: string; name: string; schema: JsonSchema; required?: boolean }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
}

export interface SampleRequest {
  params: Record<string, unknown>;
  query: Record<string, unknown>;
  body?: unknown;
}

/** Chooses the id for one field. `fieldIndex` counts the request's id fields from 0. */
export type IdChooser = (fieldName: string, fieldIndex: number) => string;

export function listOperations(document: {
  paths: Record<string, Record<string, object>>;
}): Operation[] {
  return Object.entries(document.paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      ...operation,
      method: method.toUpperCase(),
      path: path.replace(/\{(\w+)\}/g, ':$1'),
    })),
  );
}

function containsId(schema: JsonSchema): boolean {
  return JSON.stringify(schema).includes('"uuid"');
}

/** Builds a valid request that has every required field and every field that holds an id. */
export function createSampleRequest(
  operation: Operation,
  text: string,
  chooseId: IdChooser,
): SampleRequest {
  let idFieldCount = 0;

  function createObject(properties: [string, JsonSchema][]): Record<string, unknown> {
    return Object.fromEntries(
      properties.map(([name, schema]) => [name, createValue(name, schema)]),
    );
  }

  function createValue(name: string, schema: JsonSchema): unknown {
    const [firstAlternative] = schema.anyOf ?? schema.oneOf ?? [];
    if (firstAlternative) return createValue(name, firstAlternative);
    if (schema.enum) return schema.enum[0];
    if (schema.format === 'uuid') return chooseId(name, idFieldCount++);
    if (name === 'email') return 'nobody@example.com';
    if (schema.pattern)
      return fc.sample(fc.stringMatching(new RegExp(schema.pattern)), { seed: 1, numRuns: 1 })[0];
    if (schema.type === 'array') return [createValue(name.replace(/s$/, ''), schema.items!)];
    if (schema.type === 'boolean') return true;
    if (schema.type === 'integer' || schema.type === 'number')
      return Math.max(1, schema.minimum ?? 1);
    if (schema.type !== 'object') return text;
    return createObject(
      Object.entries(schema.properties ?? {}).filter(
        ([key, value]) => schema.required?.includes(key) || containsId(value),
      ),
    );
  }

  const pathNames = [...operation.path.matchAll(/:(\w+)/g)].map((match) => match[1]!);
  const queryParameters =
    operation.parameters?.filter((parameter) => parameter.in === 'query' && parameter.required) ??
    [];
  const bodySchema = operation.requestBody?.content['application/json']?.schema;
  return {
    params: createObject(pathNames.map((name) => [name, { format: 'uuid' }])),
    query: createObject(queryParameters.map(({ name, schema }) => [name, schema])),
    body: bodySchema && createValue('body', bodySchema),
  };
}
