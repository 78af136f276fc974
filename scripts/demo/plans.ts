import {
  addDays,
  firstDayInSeason,
  isWireCheck,
  markStillFine,
  skipTodos,
  type Day,
  type Plan,
} from '@bonsai/domain';
import type { Keeper } from './keeper';

const GROWING_SEASON = [3, 4, 5, 6, 7, 8, 9, 10];

/** Each plan, with a pattern for the names of its trees. */
export function samplePlans(today: Day): [string, Plan][] {
  const once = (days: number) => ({ dueOn: addDays(today, days), repeatDays: null });
  const feeding = {
    dueOn: firstDayInSeason(addDays(today, 3), GROWING_SEASON),
    repeatDays: 14,
    repeatMonths: GROWING_SEASON,
  };
  const yearly = { ...once(45), repeatYearlyOn: addDays(today, 45).slice(5) };
  return [
    ['Olive|Azalea', { type: 'pest', title: 'Check for scale', dueOn: today, repeatDays: 14 }],
    ['Juniper', { type: 'unwire', title: 'Check the wire', ...once(-5), checkDays: 42 }],
    ['Maple 2', { type: 'repot', title: 'Repot', ...once(60) }],
    ['Maple 1', { type: 'prune', title: 'Remove the crossing branch', ...once(-3) }],
    ['Maple|Juniper', { type: 'fertilise', title: 'Feed', ...feeding }],
    ['Juniper', { type: 'pest', title: 'Lime sulphur', ...yearly }],
    ['Olive', { type: 'note', title: 'Turn the pots', dueOn: addDays(today, -5), repeatDays: 7 }],
  ];
}

/** Five days ago, the keeper found the wire still fine, and did not turn the pots. */
export function checkWireAndSkipOnce(keeper: Keeper, today: Day): void {
  const day = addDays(today, -5);
  const due = [...keeper.rows.of('todos').values()].filter(({ dueOn }) => dueOn === day);
  const others = due.filter((todo) => !isWireCheck(todo));
  keeper.act(day, (_, moment) => markStillFine(due.filter(isWireCheck), 14, moment));
  keeper.act(day, (_, moment) => skipTodos(others, moment));
}
