export const UUID = /^[\da-fA-F]{8}(-[\da-fA-F]{4}){3}-[\da-fA-F]{12}$/;

export const uuid = { type: "string", format: "uuid", maxLength: 36 };
export const timestamp = { type: "string", format: "date-time" };
export const day = { type: "string", format: "date" };
export const flag = { type: "boolean" };
export const count = { type: "integer", minimum: 0, maximum: 2147483647 };
export const string = { type: "string" };

export const text = (maxLength, minLength = 1) => ({ type: "string", minLength, maxLength });
export const nullable = (schema) => ({ ...schema, type: [schema.type, "null"] });
export const oneOf = (...values) => ({ type: "string", enum: values });
export const list = (items, maxItems) => ({ type: "array", items, ...(maxItems && { maxItems }) });

export const object = (required, optional = {}) => ({
  type: "object",
  required: Object.keys(required),
  properties: { ...required, ...optional },
});

export const refusal = {
  ...object({ error: string, reason: string }),
  description: "A refusal: a stable code and a sentence for a person",
  additionalProperties: true,
};
