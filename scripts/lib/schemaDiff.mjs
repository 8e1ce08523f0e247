// Compares the JSON schemas that drf-spectacular writes, by structure instead of component name.

/**
 * @typedef {Record<string, any>} Schema
 * @typedef {{ subject: string, description: string }} BreakingChange
 *   `subject` is the released name of what changed: an operation, event, field or limit.
 * @typedef {"request" | "response"} Direction
 */

const UPPER_BOUNDS = ["maximum", "maxLength", "maxItems"];
const LOWER_BOUNDS = ["minimum", "minLength", "minItems"];
const UNION_KEYWORDS = ["oneOf", "anyOf"];

/**
 * Inlines `$ref`, and the one-element `allOf` that adds keywords to a reference.
 * @param {Schema} document
 * @param {Schema} schema
 * @returns {Schema} With `componentName` when it came from a reference.
 */
function resolveSchema(document, { $ref, allOf = [], ...keywords }) {
  const componentName = $ref?.split("/").at(-1);
  const bases = componentName ? [document.components.schemas[componentName]] : allOf;
  const resolvedBases = bases.map((/** @type {Schema} */ base) => resolveSchema(document, base));
  return Object.assign({}, ...resolvedBases, keywords, componentName && { componentName });
}

/**
 * Yields how `current` rejects a value that `released` accepted.
 * @param {Schema} released
 * @param {Schema} current
 */
function* compareAcceptedValues(released, current) {
  if (released.nullable && !current.nullable) yield "no longer accepts null";
  if (current.enum && !released.enum) yield "is restricted to an enum";
  if (current.pattern && current.pattern !== released.pattern) yield "has another pattern";
  if ("default" in released && current.default !== released.default) yield "has another default";
  for (const bound of UPPER_BOUNDS) {
    if (current[bound] < (released[bound] ?? Infinity)) yield `has a lower ${bound}`;
  }
  for (const bound of LOWER_BOUNDS) {
    if (current[bound] > (released[bound] ?? -Infinity)) yield `has a higher ${bound}`;
  }
}

/**
 * Yields the changes of one value, without those of its properties and items.
 * @param {Schema} released
 * @param {Schema} current
 * @param {Direction} direction
 */
function* compareValues(released, current, direction) {
  for (const keyword of ["type", "format"]) {
    if (current[keyword] !== released[keyword]) {
      yield `changed its ${keyword} from ${released[keyword] ?? "none"} to ${current[keyword] ?? "none"}`;
    }
  }
  for (const value of released.enum ?? []) {
    if (current.enum && !current.enum.includes(value)) yield `lost the value ${value}`;
  }
  if (direction === "request") yield* compareAcceptedValues(released, current);
  else if (current.nullable && !released.nullable) yield "can be null";
}

/**
 * Yields the fields that a client must now send, or can no longer rely on.
 * @param {Schema} released
 * @param {Schema} current
 * @param {Direction} direction
 * @returns {Generator<[name: string, description: string]>}
 */
function* compareRequiredFields(released, current, direction) {
  const { required: releasedNames = [] } = released;
  const { required: currentNames = [], properties = {} } = current;
  for (const name of Object.keys(properties)) {
    const [wasRequired, isRequired] = [releasedNames.includes(name), currentNames.includes(name)];
    if (direction === "request" && isRequired && !wasRequired) yield [name, "became required"];
    if (direction === "response" && wasRequired && !isRequired) yield [name, "became optional"];
  }
}

/**
 * Returns a function that yields the breaking changes between a schema of each document.
 * @param {Schema} releasedDocument
 * @param {Schema} currentDocument
 */
export function createSchemaComparer(releasedDocument, currentDocument) {
  /** Pairs of components that were compared, which also ends recursion. */
  const comparedPairs = new Set();

  /**
   * @param {Schema} releasedSchema
   * @param {Schema} currentSchema
   * @param {Direction} direction
   * @param {string} subject
   * @returns {Generator<BreakingChange>}
   */
  return function* compareSchemas(releasedSchema, currentSchema, direction, subject) {
    const released = resolveSchema(releasedDocument, releasedSchema);
    const current = resolveSchema(currentDocument, currentSchema);
    for (const description of compareValues(released, current, direction)) {
      yield { subject, description };
    }

    if (released.componentName && current.componentName) {
      const pair = `${direction} ${released.componentName} ${current.componentName}`;
      if (comparedPairs.has(pair)) return;
      comparedPairs.add(pair);
    }

    const objectName = released.componentName ?? subject;
    for (const [name, description] of compareRequiredFields(released, current, direction)) {
      yield { subject: `${objectName}.${name}`, description };
    }
    for (const [name, property] of Object.entries(released.properties ?? {})) {
      const currentProperty = current.properties?.[name];
      const fieldName = `${objectName}.${name}`;
      if (currentProperty) yield* compareSchemas(property, currentProperty, direction, fieldName);
      else yield { subject: fieldName, description: "was removed" };
    }
    for (const keyword of ["items", "additionalProperties"]) {
      if (typeof released[keyword] !== "object") continue;
      yield* compareSchemas(released[keyword], current[keyword] ?? {}, direction, subject);
    }
    // Alternatives are matched by index, so a new one must be appended.
    for (const keyword of UNION_KEYWORDS) {
      for (const [index, alternative] of (released[keyword] ?? []).entries()) {
        yield* compareSchemas(alternative, current[keyword]?.[index] ?? {}, direction, subject);
      }
    }
  };
}
