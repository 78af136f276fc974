export function toggled(set: ReadonlySet<string>, member: string): Set<string> {
  const result = new Set(set);
  if (!result.delete(member)) result.add(member);
  return result;
}
