export type Log = (line: string) => void;

/** An error's kind and stack. Its message is left out, since drivers quote the values they were given. */
export function withoutMessage(error: unknown): string {
  const { name, code, stack = '' } = error as NodeJS.ErrnoException;
  const frames = stack.split('\n').filter((line) => /^ {4}at .*:\d+:\d+\)?$/.test(line));
  return [`${name} ${code ?? ''}`.trim(), ...frames].join('\n');
}
