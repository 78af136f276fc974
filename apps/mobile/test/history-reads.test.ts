import { expect, jest, test } from '@jest/globals';
import { router } from 'expo-router';
import { recordWork } from '@bonsai/domain';
import { save } from '@/features/saving/commit';
import { currentCollection } from '@/stores/collection';
import { currentAccount } from '@/stores/session';
import { after, openTree, shown, startWith } from './support/app';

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
