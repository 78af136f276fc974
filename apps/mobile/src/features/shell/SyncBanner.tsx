import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useAnnouncement } from '@/core/announce';
import { count } from '@/core/format';
import { SPACE, themedStyles } from '@/core/theme';
import { awaitsServerUpdate } from '@/services/outbox/waiting';
import type { SyncState } from '@/services/sync/syncer';
import { useCollection } from '@/stores/collection';
import { useSyncState } from '@/stores/sync-status';
import { openUnsent } from '../navigation/destinations';

function statusOf(sync: SyncState, progress: number | null): string | undefined {
  if (sync.kind === 'offline') return 'Offline – changes will sync';
  if (sync.kind === 'failing') return `Not synced yet. ${sync.message}`;
  return progress === null ? undefined : `Fetching your records: ${Math.floor(progress * 100)}%`;
}

function useRefusals(): string | undefined {
  const refused = useCollection((view) => view.unsent.filter((entry) => entry.refusal).length);
  const onlyServerIsOld = useCollection(({ unsent }) =>
    unsent.every((entry) => !entry.refusal || awaitsServerUpdate(entry)),
  );
  if (refused === 0) return undefined;
  return onlyServerIsOld
    ? `Update the server to send ${count(refused, 'change')}. See unsent changes`
    : `${count(refused, 'change was', 'changes were')} not accepted. See unsent changes`;
}

/** Says the banner's news once, where the banner itself is drawn afresh on each screen. */
export function SyncAnnouncer(): null {
  useAnnouncement(useSyncState((sync) => statusOf(sync, null)));
  useAnnouncement(useRefusals());
  return null;
}

export function SyncBanner(): ReactNode {
  const styles = useStyles();
  const status = statusOf(
    useSyncState((sync) => sync),
    useCollection((view) => view.progress),
  );
  const refusals = useRefusals();
  const onList = usePathname() === '/unsent';
  return (
    <>
      {status && (
        <View role="status" style={styles.banner}>
          <Text kind="meta" centred>
            {status}
          </Text>
        </View>
      )}
      {refusals && !onList && (
        <Touchable onPress={openUnsent} style={styles.banner}>
          <Text kind="label" colour="danger" centred>
            {refusals}
          </Text>
        </Touchable>
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  banner: {
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.xs,
    borderBottomWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.inset,
  },
}));
