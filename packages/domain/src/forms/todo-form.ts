import * as v from 'valibot';
import type { Plan } from '../actions/todos';
import type { Day } from '../model/day';
import { kindKeyOf } from '../model/kind-keys';
import { RANGES } from '../model/limits';
import { dueDayOf, firstDayInSeason, repeatsYearly } from '../model/next-due';
import { ROW_FIELDS, type Todo } from '../model/rows';
import { labelsOf, ownTitleOf } from '../model/work-types';
import { kindKeyField, withKindFields } from './shared-fields';
import { readDueDay, trimmedField, typedField, type FormSchema } from './typed-field';
import { readNumber, type Reading } from './typed-number';

export interface TodoTexts {
  type: string;
  title: string;
  dueOn: string;
  repeatDays: string;
  repeatMonths: number[];
  isYearly: boolean;
}

function readRepeat(typed: string): Reading<number | null> {
  if (typed.trim() === '') return { value: null };
  return readNumber(typed, 'Repeat', RANGES.repeatDays, 'days');
}

const NO_REPEAT_DAYS = (): Reading<null> => ({ value: null });

/** `opened` is the to-do that is being edited. What the form hides is not read. */
export function todoSchema(today: Day, opened?: Todo): FormSchema<TodoTexts, Plan> {
  const shownDay = opened && dueDayOf(opened, today);
  return v.lazy((texts) =>
    v.pipe(
      v.object({
        type: kindKeyField,
        title: trimmedField(ROW_FIELDS.todos.title),
        dueOn: typedField((typed) => readDueDay(typed, 'Due date', today)),
        repeatDays: typedField((texts as TodoTexts).isYearly ? NO_REPEAT_DAYS : readRepeat),
        repeatMonths: v.array(v.number()),
        isYearly: v.boolean(),
      }),
      v.transform(({ isYearly, ...typed }): Plan => {
        const plan = withKindFields(typed);
        const isSeasonal = plan.repeatDays !== null && plan.repeatMonths.length < 12;
        const repeatMonths = isSeasonal ? [...plan.repeatMonths].sort((a, b) => a - b) : [];
        // A to-do that was postponed keeps its yearly date while other fields are edited.
        const keptDate = plan.dueOn === shownDay ? opened?.repeatYearlyOn : null;
        return {
          ...plan,
          title: plan.title || labelsOf(plan.type).action,
          dueOn: firstDayInSeason(plan.dueOn, repeatMonths),
          repeatMonths,
          repeatYearlyOn: isYearly ? (keptDate ?? plan.dueOn.slice(5)) : null,
        };
      }),
    ),
  );
}

export function newTodoTexts(dueOn: Day): TodoTexts {
  return { type: '', title: '', dueOn, repeatDays: '', repeatMonths: [], isYearly: false };
}

/** A title that only repeats the type opens empty, so that it follows a change of type. */
export function todoTexts(todo: Todo, today: Day): TodoTexts {
  return {
    type: kindKeyOf(todo),
    title: ownTitleOf(todo),
    dueOn: dueDayOf(todo, today),
    repeatDays: `${todo.repeatDays ?? ''}`,
    repeatMonths: todo.repeatMonths,
    isYearly: repeatsYearly(todo),
  };
}
