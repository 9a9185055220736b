import { useState, type ReactElement } from 'react';

import { PlanSummary } from '@/components/plan/PlanSummary';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';

import { Control } from './Control';

export function PlanControl({ evidence }: { evidence: string[] }): ReactElement {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <Control label="My plan" icon="heart-outline" onPress={() => setOpen(true)} />
      {open && (
        <Dialog title="My plan" onClose={close}>
          <PlanSummary />
          {evidence.length > 0 && <Notice icon="leaf-outline" text={evidence.join('\n\n')} />}
          <Button kind="plain" label="Close" onPress={close} />
        </Dialog>
      )}
    </>
  );
}
