// The API takes a UUID in either case, and Apple's libraries write capitals.
const ANY_ID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/gi;

/** Every id anywhere in a value, keys included, so that a new field needs no code here. */
export const idsWithin = (value: unknown): string[] => JSON.stringify(value).match(ANY_ID) ?? [];

export function withIdsReplaced<Value>(value: Value, replace: (id: string) => string): Value {
  return JSON.parse(JSON.stringify(value).replace(ANY_ID, replace)) as Value;
}
