import type { ReactElement } from 'react';

import { AliasField } from '@/components/account/AliasField';
import { ExportRow } from '@/components/account/ExportRow';
import { LeavingCard } from '@/components/account/LeavingCard';
import { OperatorLinks } from '@/components/account/OperatorLinks';
import { ReminderChoice } from '@/components/account/ReminderChoice';
import { SubscriptionCard } from '@/components/account/SubscriptionCard';
import { StackScreen } from '@/components/navigation/StackScreen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useAliasForm } from '@/hooks/account/useAliasForm';
import { useReminders } from '@/hooks/account/useReminders';
import { usePreferences } from '@/hooks/records/usePreferences';
import { openScreen } from '@/lib/navigation';

export default function SettingsRoute(): ReactElement {
  const alias = useAliasForm();
  const [{ hideStreak = false }, prefer] = usePreferences();
  const reminders = useReminders();
  return (
    <StackScreen title="Profile">
      <Card>
        <AliasField value={alias.typed} problem={alias.problem} onChange={alias.type} />
        {alias.changed && <Button label="Save alias" busy={alias.saving} onPress={alias.save} />}
      </Card>
      <Card>
        <ReminderChoice time={reminders.time} onChange={reminders.choose} />
        <ListRow
          icon="eye-off-outline"
          label="Hide my streak"
          on={hideStreak}
          onPress={() => prefer({ hideStreak: !hideStreak })}
        />
        <ListRow
          icon="help-buoy-outline"
          label="Crisis resources"
          onPress={() => openScreen('/help')}
        />
      </Card>
      <SubscriptionCard />
      <Card>
        <ExportRow />
      </Card>
      <LeavingCard />
      <OperatorLinks />
    </StackScreen>
  );
}
