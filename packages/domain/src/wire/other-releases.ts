import * as v from 'valibot';
import { batchSchema } from './batch-schema';
import { refusalOf, type Refusal } from './refusal';
import type { WriteBatch } from './writes';

/** A field or a choice that this release does not know, as a row from a newer server can hold. */
function isUnknownHere({ type, expected }: v.BaseIssue<unknown>): boolean {
  return type === 'picklist' || (type === 'strict_object' && expected === 'never');
}

/**
 * What a device checks before it saves. Copies and Undo carry along whatever a newer server sent,
 * so judging that is left to the server.
 */
export function checkKnownParts(batch: WriteBatch): void {
  const issue = v.safeParse(batchSchema, batch).issues?.find((each) => !isUnknownHere(each));
  if (issue) throw refusalOf(issue);
}

/** Every release words its refusal of an unknown field, table or choice in one of these ways. */
const UNKNOWN_TO_SERVER = /^This field is not known$| must be one of /;

export function needsNewerServer({ status, message }: Refusal): boolean {
  return status === 400 && UNKNOWN_TO_SERVER.test(message);
}
