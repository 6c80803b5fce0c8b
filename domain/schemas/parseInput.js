import { createInvalidError } from '../errors.js';

/** Replaces zod's developer-facing default messages. Messages set on a schema take precedence. */
const mapDefaultMessage = (issue, { defaultError }) => {
  const fieldName = issue.path.join('.');
  if (fieldName === '') return { message: 'The request must be a JSON object.' };
  if (issue.code === 'invalid_enum_value') {
    return { message: `${fieldName} must be one of: ${issue.options.join(', ')}.` };
  }
  if (issue.received === 'undefined') return { message: `${fieldName} is required.` };
  return { message: `${fieldName} is not valid: ${defaultError}.` };
};

/** Returns the normalised `input`, or throws a 400 KeyrailError with a message for each field. */
export const parseInput = (schema, input) => {
  const result = schema.safeParse(input, { errorMap: mapDefaultMessage });
  if (result.success) return result.data;

  const fieldErrors = {};
  for (const { path, message } of result.error.issues) {
    if (path.length > 0) fieldErrors[path[0]] ??= message;
  }
  throw createInvalidError(result.error.issues[0].message, fieldErrors);
};
