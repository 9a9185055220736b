import type { Item } from '@companion/core/model/community';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useItemAction } from '@/hooks/community/useItemActions';
import { describeFailure } from '@/lib/notify';

import { ReportForm } from './ReportForm';

type OptionsSheetProps = { item: Item; onClose: () => void };

/** Report, hide or block for another member's item, and delete for one's own. */
export function OptionsSheet({ item, onClose }: OptionsSheetProps): ReactElement {
  const { act, busy, error } = useItemAction(item, onClose);
  const [reporting, setReporting] = useState(false);
  const problem = error && <Notice kind="warm" text={describeFailure(error)} />;
  const hasAuthor = item.state === 'visible';

  if (item.mine) {
    return (
      <Sheet title={`Delete your ${item.type}?`} onClose={onClose}>
        <Text>It goes for everyone. This cannot be undone.</Text>
        {problem}
        <Button kind="plain" label="Keep it" onPress={onClose} />
        <Button label="Delete" busy={busy} onPress={() => act({ name: 'delete' })} />
      </Sheet>
    );
  }

  if (reporting) {
    return (
      // Keyed, so that it opens anew and focus moves into it.
      <Sheet key="report" title={`Report this ${item.type}`} onClose={onClose}>
        <ReportForm
          busy={busy}
          problem={problem}
          onSend={(reason) => act({ name: 'report', reason })}
        />
      </Sheet>
    );
  }

  return (
    <Sheet title={`This ${item.type}`} onClose={onClose}>
      {item.reportedByMe && <Notice text="You have reported this. Thank you." />}
      {hasAuthor && !item.reportedByMe && (
        <ListRow
          icon="flag-outline"
          label="Report"
          detail="Ask a moderator to look"
          onPress={() => setReporting(true)}
        />
      )}
      <ListRow
        icon="eye-off-outline"
        label="Hide"
        detail="Only for you"
        onPress={() => busy || act({ name: 'hide' })}
      />
      {hasAuthor && (
        <ListRow
          icon="hand-left-outline"
          label={`Block ${item.alias}`}
          detail="Hides what they write. They are not told"
          onPress={() => busy || act({ name: 'block' })}
        />
      )}
      {busy && <Notice icon="hourglass-outline" text="One moment…" />}
      {problem}
    </Sheet>
  );
}
