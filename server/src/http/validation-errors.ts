import type { FastifySchemaValidationError } from 'fastify';

/** Describes the first error with its location, such as "body/rows/0/name: Enter a class name." */
export function formatValidationError(
  errors: FastifySchemaValidationError[],
  requestPart: string,
): Error {
  const { instancePath = '', message = 'Invalid input' } = errors[0] ?? {};
  return new Error(`${requestPart}${instancePath.replace(/\/$/, '')}: ${message}`);
}

/**
 * Omits the location for mistakes that a user can type into a form, since the app shows the message
 * inline. A missing field or a wrong type comes from a faulty client and keeps its location.
 */
export function formatFormValidationError(
  errors: FastifySchemaValidationError[],
  requestPart: string,
): Error {
  return errors[0]?.keyword === 'invalid_type'
    ? formatValidationError(errors, requestPart)
    : new Error(errors[0]?.message);
}
