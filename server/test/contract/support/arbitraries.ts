import fc from "fast-check";

import { START_TIME } from "../../support/server.ts";

/** Values that pass a loose schema and then fail in PostgreSQL or in a library. */
const EDGE_CASE_STRINGS = [
  "",
  " ",
  "\0",
  "a\0b",
  "\ud800",
  "'\"\\%",
  "__proto__",
  "0000-01-01",
  "2027-02-30",
  "NaN",
  "1e400",
  "x".repeat(9000),
];
const EDGE_CASE_NUMBERS = [-1, 0.5, 2 ** 15, 2 ** 31, 2 ** 53 - 1, 2 ** 53, 2 ** 63, 1e308];

const anyScalar = fc.oneof(
  fc.constantFrom(...EDGE_CASE_STRINGS, ...EDGE_CASE_NUMBERS),
  fc.string({ unit: "binary" })
);
const anyValue = fc.oneof(
  { arbitrary: anyScalar, weight: 3 },
  fc.jsonValue({ maxDepth: 2 }),
  fc.constant(undefined)
);

function generateString({ pattern, format, minLength, maxLength }) {
  if (pattern) {
    return fc.stringMatching(new RegExp(pattern));
  }
  if (format === "uuid") {
    return fc.uuid({ version: 4 });
  }
  if (format === "email") {
    return fc.uuid().map((name) => `${name}@example.com`);
  }
  if (format === "date") {
    const range = { min: new Date("0001-01-01"), max: new Date("9999-12-31"), noInvalidDate: true };
    return fc.date(range).map((date) => date.toISOString().slice(0, 10));
  }
  return fc.string({ unit: "grapheme", minLength: minLength ?? 1, maxLength });
}

function generateValidValue(schema) {
  if (schema.enum) {
    return fc.constantFrom(...schema.enum);
  }
  if (Array.isArray(schema.type)) {
    return fc.oneof(...schema.type.map((type) => generateValidValue({ ...schema, type })));
  }
  switch (schema.type) {
    case "object":
      return fc.record(
        Object.fromEntries(
          Object.entries(schema.properties).map(([name, property]) => [
            name,
            generateValidValue(property),
          ])
        )
      );
    case "array":
      return fc.array(generateValidValue(schema.items), {
        minLength: schema.minItems,
        maxLength: 3,
      });
    case "integer": {
      const min = schema.minimum ?? 0;
      return fc.oneof(
        ...[START_TIME, Number.MAX_SAFE_INTEGER].map((max) =>
          fc.integer({ min, max: schema.maximum ?? max })
        )
      );
    }
    case "string":
      return generateString(schema);
    case "boolean":
      return fc.boolean();
    case "null":
      return fc.constant(null);
    default:
      throw new Error(`No generator for the schema ${JSON.stringify(schema)}`);
  }
}

const replaceChild = (value, key, child) => Object.assign(structuredClone(value), { [key]: child });

/** Generates copies of `value` in which one node, usually a leaf, is replaced or removed. */
function generateMutation(value) {
  const keys = typeof value === "object" && value !== null ? Object.keys(value) : [];
  if (keys.length === 0) {
    return anyValue;
  }
  const childMutation = fc
    .constantFrom(...keys)
    .chain((key) => generateMutation(value[key]).map((child) => replaceChild(value, key, child)));
  return fc.oneof({ arbitrary: childMutation, weight: 9 }, anyValue);
}

/** Lists copies of `value` with each leaf replaced by each edge case of its type. */
export function listLeafMutations(value) {
  if (typeof value === "number") {
    return EDGE_CASE_NUMBERS;
  }
  if (typeof value === "string") {
    return EDGE_CASE_STRINGS;
  }
  if (value === null) {
    return [...EDGE_CASE_NUMBERS, ...EDGE_CASE_STRINGS];
  }
  const keys = Object.keys(Array.isArray(value) ? value.slice(0, 1) : value);
  return keys.flatMap((key) =>
    listLeafMutations(value[key]).map((child) => replaceChild(value, key, child))
  );
}

export function generateValidInput({ parameters, bodySchema }) {
  const properties = Object.fromEntries(parameters.map(({ name, schema }) => [name, schema]));
  return fc.record({
    parameters: generateValidValue({ type: "object", properties }),
    body: bodySchema ? generateValidValue(bodySchema) : fc.constant(undefined),
  });
}

export function generateMutatedBody(operation) {
  return generateValidInput(operation).chain((input) =>
    generateMutation(input.body).map((body) => ({ ...input, body }))
  );
}

export function generateMutatedParameter(operation) {
  const names = operation.parameters.map(({ name }) => name);
  return fc
    .tuple(generateValidInput(operation), fc.constantFrom(...names), anyScalar)
    .map(([input, name, value]) => ({
      ...input,
      parameters: { ...input.parameters, [name]: String(value).toWellFormed() },
    }));
}
