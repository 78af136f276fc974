import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { count } from '@/core/format';
import { SPACE, themedStyles } from '@/core/theme';
import { awaitsServerUpdate } from '@/services/outbox/waiting';
import type { SyncState } from '@/services/sync/syncer';
import { useCollection } from '@/stores/collection';
import { useSyncState } from '@/stores/sync-status';

function statusOf(sync: SyncState, progress: number | null): string | undefined {
  if (sync.kind === 'offline') return 'Offline – changes will sync';
  if (sync.kind === 'failing') return `Not synced yet. ${sync.message}`;
  return progress === null ? undefined : `Fetching your records: ${Math.floor(progress * 100)}%`;
}

export function SyncBanner(): ReactNode {
  const styles = useStyles();
  const status = statusOf(
    useSyncState((sync) => sync),
    useCollection((view) => view.progress),
  );
  const refused = useCollection((view) => view.unsent.filter((entry) => entry.refusal).length);
  const onlyServerIsOld = useCollection(({ unsent }) =>
    unsent.every((entry) => !entry.refusal || awaitsServerUpdate(entry)),
  );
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
      {refused > 0 && !onList && (
        <Touchable onPress={() => router.navigate('/unsent')} style={styles.banner}>
          <Text kind="label" colour="danger" centred>
            {onlyServerIsOld
              ? `Update the server to send ${count(refused, 'change')}. See unsent changes`
              : `${count(refused, 'change was', 'changes were')} not accepted. See unsent changes`}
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
