declare module 'exifr/dist/lite.esm.mjs' {
  export function parse(
    file: unknown,
    options: object,
  ): Promise<Record<string, unknown> | undefined>;
}
