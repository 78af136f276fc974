import type { WorkKind } from '@bonsai/domain';
import type { IconName } from '@/components/icons/Icon';

/** `Icon` draws a fallback for a name that only a newer release knows. */
export const iconOf = ({ icon }: Pick<WorkKind, 'icon'>): IconName => icon as IconName;
