import { SUGGESTED_KINDS } from '../actions/kinds';
import { fitsLength } from '../model/fields';
import type { KindFields } from '../model/kind-keys';
import { LIMITS } from '../model/limits';
import { remembered } from '../model/remembered';
import { allKinds } from '../model/work-kinds';
import type { WorkType } from '../model/work-types';
import { wordKey, workTypeNamed } from './cell-words';
import type { NamedRows } from './named-rows';

type Kind = KindFields<WorkType>;

export interface NamedWork {
  kinds: Kind[];
  /** The cell's text, where its kinds do not say all of it. */
  note?: string;
}

/** More words than this tell what was done, and name no kind of work. */
const MOST_WORDS = 3;

const stemOf = (name: string): string => wordKey(name).replace(/(?:e|ed|ing|ion)$/, '');

/** Reads a log's cell of work. A kind that is not known becomes one of the keeper's own. */
export function kindFinder(named: NamedRows): (text: string) => NamedWork {
  const existing = allKinds(named.view.kinds);
  const known = (text: string): Kind | undefined => {
    const kind = existing.find(({ name }) => wordKey(name) === wordKey(text));
    const type = kind?.type ?? workTypeNamed(text);
    return type && { type, kindId: kind?.kindId ?? null };
  };

  const find = (text: string): NamedWork => {
    if (wordKey(text) === '') return { kinds: [{ type: 'note' }], note: text };
    const whole = known(text);
    if (whole) return { kinds: [whole] };
    const parts = text.split(/[,;+&/、]| and /).map(known);
    if (parts.every((part) => !!part)) return { kinds: parts };
    const words = text.split(' ');
    const suggested = SUGGESTED_KINDS.find(({ name }) => stemOf(name) === stemOf(text));
    const plan = suggested ?? { name: text, type: 'note', icon: '' };
    const hasRoom = named.view.kinds.size < LIMITS.ownKinds || named.idByName('kinds', plan.name);
    if (words.length > MOST_WORDS || !fitsLength(text, LIMITS.kindName) || !hasRoom) {
      return { kinds: [known(words[0] ?? '') ?? { type: 'note' }], note: text };
    }
    const kindId = named.kind(plan);
    return { kinds: [{ type: named.view.kinds.get(kindId)?.type ?? plan.type, kindId }] };
  };
  return remembered(find);
}
