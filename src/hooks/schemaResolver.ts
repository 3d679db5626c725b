import { toNestErrors } from '@hookform/resolvers';
import type { FieldError, FieldValues, Resolver } from 'react-hook-form';
import * as v from 'valibot';

/**
 * Checks a form against a schema. Metro takes the stock valibot resolver as CommonJS, which bundles
 * valibot and react-hook-form a second time.
 */
export const schemaResolver =
  <Values extends FieldValues, Output>(
    schema: v.GenericSchema<Values, Output>,
  ): Resolver<Values, unknown, Output> =>
  (values, _context, options) => {
    const result = v.safeParse(schema, values);
    if (result.success) return { values: result.output, errors: {} };
    const errors: Record<string, FieldError> = {};
    for (const issue of result.issues)
      errors[v.getDotPath(issue) ?? ''] ??= { type: issue.type, message: issue.message };
    return { values: {}, errors: toNestErrors(errors, options) };
  };
