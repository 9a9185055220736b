import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { CoachDialog } from '@/components/coach/CoachDialog';
import { Composer } from '@/components/coach/Composer';
import { ThreadView } from '@/components/coach/ThreadView';
import { TabScreen } from '@/components/navigation/TabScreen';
import { RoundButton } from '@/components/ui/RoundButton';
import { useCoach } from '@/hooks/coach/useCoach';
import { useToolReport } from '@/hooks/coach/useToolReport';
import { notify } from '@/lib/notify';

export default function CoachRoute(): ReactElement {
  const { conversation, thread, offline } = useCoach();
  const toolReport = useToolReport();
  const [clearing, setClearing] = useState(false);
  const [reportedId, setReportedId] = useState<string | null>(null);

  function say(text: string): boolean {
    const taken = conversation.say(text);
    if (taken && toolReport) router.setParams({ afterSession: undefined });
    if (!taken && offline) notify('Not sent: no connection. Your words are kept.');
    return taken;
  }

  return (
    <TabScreen
      title="Coach"
      scrolls={false}
      action={
        thread.turns.length > 0 ? (
          <RoundButton
            label="Clear conversation"
            icon="trash-outline"
            onPress={() => setClearing(true)}
          />
        ) : undefined
      }
      footer={<Composer offline={offline} remaining={thread.remaining} onSay={say} />}
    >
      {(thread.history !== 'opening' || thread.turns.length > 0) && (
        <ThreadView
          conversation={conversation}
          thread={thread}
          toolReport={toolReport}
          onSay={say}
          onReport={setReportedId}
        />
      )}
      {clearing && (
        <CoachDialog
          kind="clear"
          act={() => conversation.clear()}
          onClose={() => setClearing(false)}
        />
      )}
      {reportedId && (
        <CoachDialog
          kind="report"
          act={() => conversation.report(reportedId)}
          onClose={() => setReportedId(null)}
        />
      )}
    </TabScreen>
  );
}
