import {
  pottingValues,
  propertyTexts,
  REPOT_PROPERTIES,
  sharedPotting,
  type PottingForm,
  type TreeRecord,
} from '@bonsai/domain';
import { useState } from 'react';
import { currentCollection } from '@/stores/collection';
import { useFormats } from '@/stores/formats';

/** What a form asks about a repot, filled with what these records share. It is fixed when the form opens. */
export function usePottingForm(records: readonly TreeRecord[] = []): PottingForm {
  const formats = useFormats();
  const [form] = useState(() => {
    const view = currentCollection();
    const shared = sharedPotting(records);
    const properties = REPOT_PROPERTIES.filter(
      ({ key }) =>
        view.settings.visibleProperties.includes(key) || shared.some(({ field }) => field === key),
    );
    const opened = propertyTexts(properties, pottingValues(shared, view), formats);
    return { properties, opened, units: formats.units };
  });
  return form;
}
