import { InlineMessage } from '@classroom/mobile/src/ui/inline-message';
import { ListGroup } from '@classroom/mobile/src/ui/list-group';
import { ListRow } from '@classroom/mobile/src/ui/list-row';
import { RowText } from '@classroom/mobile/src/ui/row-text';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Feedback } from '../preview/feedback';

export function FeedbackLog({ feedback }: { feedback: Feedback }): ReactNode {
  const logEntries = useStore(feedback.store, (state) => state.logEntries);
  if (logEntries.length === 0) {
    return (
      <InlineMessage
        kind="note"
        message="Vibrations, chimes, wake locks and links to Settings appear here."
      />
    );
  }

  return (
    <ListGroup>
      {logEntries.map(({ id, timeMs, message }) => (
        <ListRow key={id}>
          <RowText title={message} subtitle={new Date(timeMs).toLocaleTimeString()} />
        </ListRow>
      ))}
    </ListGroup>
  );
}
