import type * as v from 'valibot';
import { LIMITS } from '../model/limits';

/** A remembered value outlives its request, so it must be small, and unable to change. */
function canBeRemembered(value: unknown): boolean {
  if (typeof value === 'string') return value.length <= LIMITS.shortText;
  return value === null || typeof value !== 'object';
}

/** The rows of a batch share most values, so the last one that passed is not checked again. */
export function sparingRepeats(field: v.ObjectEntries[string]): v.ObjectEntries[string] {
  let passed: unknown = {};
  return {
    ...field,
    '~run'(dataset, config) {
      const { value } = dataset;
      if (value === passed) return { typed: true, value };
      const result = field['~run'](dataset, config);
      if (!result.issues && result.value === value && canBeRemembered(value)) passed = value;
      return result;
    },
  };
}
