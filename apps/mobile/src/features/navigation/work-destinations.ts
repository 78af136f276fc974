import type { KindKey, TreeRecord } from '@bonsai/domain';
import { router } from 'expo-router';
import { openForm } from './after-saving';
import { batchAddressOf, type Chosen } from './destinations';
import { listing } from './listed-ids';

export function openKinds(): void {
  router.navigate('/kinds');
}

/** Without a key, it adds a kind. */
export function openKindForm(key?: KindKey): void {
  router.navigate({ pathname: '/kind', params: key ? { key } : {} });
}

export function openRepottingRound({ treeIds, onSaved }: Chosen): void {
  openForm(`/record/repot${listing(treeIds)}`, onSaved);
}

/** The round for a repot that is recorded already. With `treeIds`, only for their part of it. */
export function openNewPots(repot: TreeRecord, treeIds: readonly string[] = []): void {
  const address = new URLSearchParams(batchAddressOf(repot)).toString();
  router.navigate(`/record/pots?${address}${listing(treeIds)}`);
}
