import * as v from 'valibot';
import { isDay } from './day';
import { choiceField, dayField, idField, numberField, optionalList, orNull } from './fields';
import { RANGES } from './limits';

const NOT_A_YEARLY_DATE = 'A yearly date is a month and a day, such as 03-15';
const LEAP_YEAR = '2000';

const monthAndDay = v.pipe(
  v.string(NOT_A_YEARLY_DATE),
  v.check((text) => isDay(`${LEAP_YEAR}-${text}`), NOT_A_YEARLY_DATE),
);

/** How a to-do comes round again, and what became of one that was closed with no record. */
export const TODO_PLAN_FIELDS = {
  repeatDays: orNull(numberField('Repeat', RANGES.repeatDays, 'days')),
  /** The months, 1 to 12, to which `repeatDays` is limited. None means all year. */
  repeatMonths: optionalList(numberField('Month', RANGES.month), 12, 'A year has 12 months'),
  /** `MM-DD`. It is kept apart from `dueOn`, so that postponing one year does not move the next. */
  repeatYearlyOn: orNull(monthAndDay),
  /** The day of the Action or Skip that last moved it on. */
  countedFrom: orNull(dayField('Counted from')),
  /** Makes an Unwire to-do a wire check, and is the time that the keeper chose between checks. */
  checkDays: orNull(numberField('Check', RANGES.repeatDays, 'days')),
  outcome: orNull(choiceField('Outcome', ['skipped', 'stillFine'])),
  /** On a done row, the to-do that left it behind and went on. */
  occurrenceOf: orNull(idField),
};
