import type * as v from 'valibot';

const isPlain = (value: unknown): boolean => value === null || typeof value !== 'object';

/** The rows of a batch share most values, so the last one that passed is not checked again. */
export function sparingRepeats(field: v.ObjectEntries[string]): v.ObjectEntries[string] {
  let passed: unknown = {};
  return {
    ...field,
    '~run'(dataset, config) {
      const { value } = dataset;
      if (value === passed) return { typed: true, value };
      const result = field['~run'](dataset, config);
      if (!result.issues && result.value === value && isPlain(value)) passed = value;
      return result;
    },
  } as v.ObjectEntries[string];
}
