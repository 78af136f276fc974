import type { Photo } from '@bonsai/domain';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { attempt } from '@/components/overlay/toast';
import { Text } from '@/components/Text';
import { count } from '@/core/format';
import { useUploadFailures } from '@/stores/sync-status';
import { sendAgain } from '../saving/unsent';

export type UploadLabel = 'Pending' | 'Uploaded' | 'Failed';

export function useUploadLabel({ storagePath, uploadState }: Photo): UploadLabel {
  const failed = useUploadFailures((failures) => storagePath in failures);
  if (uploadState === 'uploaded') return 'Uploaded';
  return failed ? 'Failed' : 'Pending';
}

/** Says why those of the photos that were refused were, and offers to send them again. */
export function UploadFailures({ photos }: { photos: readonly Photo[] }): ReactNode {
  const reasons = useUploadFailures((failures) => failures);
  const failed = photos.filter(
    ({ storagePath, uploadState }) => uploadState === 'pending' && storagePath in reasons,
  );
  if (failed.length === 0) return null;
  const why = [...new Set(failed.map(({ storagePath }) => reasons[storagePath]))].join(' ');
  return (
    <Row gap="s">
      <Text kind="meta" colour="danger" style={{ flex: 1 }}>
        {`${count(failed.length, 'photo')} could not be uploaded. ${why}`}
      </Text>
      <Button look="tinted" label="Retry" onPress={() => attempt(() => sendAgain([], failed))} />
    </Row>
  );
}
