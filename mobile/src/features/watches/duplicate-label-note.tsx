import type { ReactNode } from 'react';

import { useRoster } from '../../services/account-context';
import { InlineMessage } from '../../ui/inline-message';
import { isDuplicateWatchLabel } from './watch-labels';

export function DuplicateLabelNote({
  watchId,
  label,
}: {
  watchId: string;
  label: string | null;
}): ReactNode {
  const isDuplicate = useRoster(({ snapshot }) =>
    isDuplicateWatchLabel(snapshot.watches, { id: watchId, label }),
  );

  return isDuplicate ? (
    <InlineMessage
      kind="note"
      message="Another watch has this label too. Tell them apart by their short IDs."
    />
  ) : null;
}
