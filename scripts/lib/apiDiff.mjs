// Finds the changes between two OpenAPI documents that can break a client of the older one.
import { createSchemaComparer } from "./schemaDiff.mjs";

/**
 * @import { BreakingChange, Direction, Schema } from "./schemaDiff.mjs"
 * @typedef {ReturnType<typeof createSchemaComparer>} CompareSchemas
 */

/** @type {Record<string, Direction>} */
const EVENT_DIRECTIONS = {
  clientToServer: "request",
  serverToClient: "response",
  acknowledgements: "response",
};

/**
 * Replaces each path parameter, `{taskId}` or `:id`, with `:id`.
 * @param {string} text
 */
function normalizePathParameters(text) {
  return text.replaceAll(/\/(\{\w+\}|:\w+)/g, "/:id");
}

/**
 * @param {Schema} document
 * @returns {Map<string, Schema>} By a name such as "GET /tasks/:id".
 */
function indexOperations(document) {
  const operations = new Map();
  for (const [path, definitions] of Object.entries(document.paths)) {
    for (const [method, operation] of Object.entries(definitions)) {
      operations.set(`${method.toUpperCase()} ${normalizePathParameters(path)}`, operation);
    }
  }
  return operations;
}

/**
 * An operation's query and header parameters, as the properties of one object.
 * @param {Schema} operation
 */
function toParameterSchema(operation) {
  /** @type {Schema[]} */
  const allParameters = operation.parameters ?? [];
  const parameters = allParameters.filter((parameter) => parameter.in !== "path");
  return {
    properties: Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])),
    required: parameters.filter(({ required }) => required).map(({ name }) => name),
  };
}

/**
 * @param {CompareSchemas} compareSchemas
 * @param {string} subject
 * @param {Schema} released
 * @param {Schema} current
 * @returns {Generator<BreakingChange>}
 */
function* compareOperations(compareSchemas, subject, released, current) {
  /**
   * @param {Schema | undefined} releasedBody
   * @param {Schema | undefined} currentBody
   * @param {Direction} direction
   */
  function* compareBodies(releasedBody, currentBody, direction) {
    for (const [mediaType, { schema }] of Object.entries(releasedBody?.content ?? {})) {
      const currentSchema = currentBody?.content?.[mediaType]?.schema;
      if (currentSchema) yield* compareSchemas(schema, currentSchema, direction, subject);
      else yield { subject, description: `lost its ${mediaType} ${direction} body` };
    }
  }

  if (current.security && !released.security) yield { subject, description: "requires a token" };
  if (current.requestBody?.required && !released.requestBody) {
    yield { subject, description: "requires a request body" };
  }
  const [releasedParameters, currentParameters] = [
    toParameterSchema(released),
    toParameterSchema(current),
  ];
  for (const change of compareSchemas(releasedParameters, currentParameters, "request", "")) {
    yield { subject, description: `parameter ${change.subject.slice(1)} ${change.description}` };
  }
  yield* compareBodies(released.requestBody, current.requestBody, "request");
  for (const [status, response] of Object.entries(released.responses)) {
    const currentResponse = current.responses[status];
    if (currentResponse) yield* compareBodies(response, currentResponse, "response");
    else yield { subject, description: `no longer answers ${status}` };
  }
}

/**
 * @param {Schema} released
 * @param {Schema} current
 * @returns {Generator<BreakingChange>}
 */
function* compareDocuments(released, current) {
  const compareSchemas = createSchemaComparer(released, current);

  const currentOperations = indexOperations(current);
  for (const [subject, operation] of indexOperations(released)) {
    const currentOperation = currentOperations.get(subject);
    if (!currentOperation) yield { subject, description: "was removed" };
    else yield* compareOperations(compareSchemas, subject, operation, currentOperation);
  }

  for (const [group, direction] of Object.entries(EVENT_DIRECTIONS)) {
    for (const [subject, payload] of Object.entries(released["x-socket-events"][group])) {
      const currentPayload = current["x-socket-events"][group][subject];
      if (!currentPayload) yield { subject, description: "was removed" };
      else yield* compareSchemas(payload, currentPayload, direction, subject);
    }
  }

  for (const [subject, limit] of Object.entries(released["x-limits"])) {
    const currentLimit = current["x-limits"][subject];
    const isStricter = /^min[A-Z]/.test(subject) ? currentLimit > limit : currentLimit < limit;
    if (currentLimit === undefined) yield { subject, description: "was removed from x-limits" };
    if (isStricter) yield { subject, description: `changed from ${limit} to ${currentLimit}` };
  }
}

/**
 * Returns the breaking changes whose subject is not in backticks under the heading "Breaking
 * changes" of the changelog's "Unreleased" section.
 * @param {Schema} released
 * @param {Schema} current
 * @param {string} changelog
 * @returns {BreakingChange[]}
 */
export function findUndocumentedChanges(released, current, changelog) {
  const unreleased = changelog.split(/^## /m).find((section) => section.startsWith("Unreleased"));
  const entries = unreleased?.split(/^### /m).find((part) => part.startsWith("Breaking changes"));
  const text = normalizePathParameters(entries ?? "");
  const changes = [...compareDocuments(released, current)];
  return changes.filter(({ subject }) => !text.includes(`\`${subject}\``));
}
