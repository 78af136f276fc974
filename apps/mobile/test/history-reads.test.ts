import { expect, jest, test } from '@jest/globals';
import { router } from 'expo-router';
import { recordWork } from '@bonsai/domain';
import { save } from '@/features/saving/commit';
import { currentCollection } from '@/stores/collection';
import { currentAccount } from '@/stores/session';
import { after, fill, openTree, shown, startWith, tap } from './support/app';

test('a history is read again only for its own tree, and not while another screen covers it', async () => {
  await startWith({ name: 'Juniper' }, { name: 'Maple' });
  await openTree('Juniper', 'History');
  const { replica } = currentAccount();
  const spies = [jest.spyOn(replica, 'read'), jest.spyOn(replica, 'readMonths')];
  const reads = () => spies.reduce((sum, spy) => sum + spy.mock.calls.length, 0);
  const prune = (name: string, notes: string) =>
    after(() => {
      const { id } = [...currentCollection().trees.values()].find((tree) => tree.name === name)!;
      return save('Pruned', (view, moment) =>
        recordWork([id], { type: 'prune', date: moment.today, notes }, view, moment),
      );
    });

  await prune('Maple', 'On another tree');
  expect(reads()).toBe(0);

  await after(() => router.push('/unsent'));
  await prune('Juniper', 'While covered');
  expect(reads()).toBe(0);

  await after(() => router.back());
  expect(reads()).toBeGreaterThan(0);
  expect(shown(/While covered/)).toHaveLength(1);
});

test('the Journal’s calendar reads nothing under search results, and then catches up', async () => {
  await startWith({ name: 'Juniper' });
  await after(() =>
    save('Worked', (view, moment) =>
      (['prune', 'wire'] as const).flatMap((type) =>
        recordWork([...view.trees.keys()], { type, date: moment.today }, view, moment),
      ),
    ),
  );
  await after(() => router.push('/journal'));
  expect(shown(/^Wired/)).toHaveLength(1);
  await fill({ 'Search the journal': 'juniper' });
  const readMonths = jest.spyOn(currentAccount().replica, 'readMonths');

  await tap('Prune', 'radio');
  expect(readMonths.mock.calls.filter(([query]) => !query.select)).toEqual([]);

  await tap('Clear search');
  expect([shown(/^Pruned/).length, shown(/^Wired/).length]).toEqual([1, 0]);
});
