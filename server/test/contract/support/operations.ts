import document from "../../../openapi.json" with { type: "json" };

function resolveReferences(node) {
  if (Array.isArray(node)) {
    return node.map(resolveReferences);
  }
  if (typeof node !== "object" || node === null) {
    return node;
  }
  if (node.$ref) {
    return resolveReferences(document.components.schemas[node.$ref.split("/").at(-1)]);
  }
  if (node.allOf) {
    return Object.assign({}, ...resolveReferences(node.allOf));
  }
  return Object.fromEntries(
    Object.entries(node).map(([key, value]) => [key, resolveReferences(value)])
  );
}

export const operations = Object.entries(resolveReferences(document.paths)).flatMap(
  ([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      name: `${method.toUpperCase()} ${path}`,
      method,
      path,
      requiresSession: operation.security.length > 0,
      parameters: (operation.parameters ?? []).filter((parameter) => parameter.in !== "header"),
      bodySchema: operation.requestBody?.content["application/json"].schema,
      responses: operation.responses,
    }))
);

export function callOperation(client, operation, { parameters, body }) {
  const path = operation.path.replaceAll(/\{(\w+)\}/g, (_, name) =>
    encodeURIComponent(parameters[name])
  );
  const query = operation.parameters
    .filter((parameter) => parameter.in === "query" && parameter.name in parameters)
    .map(({ name }) => [name, parameters[name]]);
  const request = client[operation.method](path).query(new URLSearchParams(query).toString());
  return operation.bodySchema ? request.type("json").send(JSON.stringify(body)) : request;
}
