import * as v from 'valibot';

/** The server's "no": an HTTP status, and the `{field, message}` of its body. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly field: string | null,
    message: string,
  ) {
    super(message);
  }
}

export function refusalOf(issue: v.BaseIssue<unknown>): Refusal {
  return new Refusal(400, v.getDotPath(issue), issue.message);
}

/** Gives the clean value, or refuses with 400 at the first field that is wrong. */
export function parseOrRefuse<Value>(
  schema: v.GenericSchema<unknown, Value>,
  input: unknown,
): Value {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) return result.output;
  throw refusalOf(result.issues[0]);
}
