import type { ReactElement } from 'react';

import { PlanSummary } from '@/components/plan/PlanSummary';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';

type PlanDialogProps = { evidence: string[]; onClose: () => void };

export function PlanDialog({ evidence, onClose }: PlanDialogProps): ReactElement {
  return (
    <Dialog title="My plan" onClose={onClose}>
      <PlanSummary />
      {evidence.length > 0 && <Notice icon="leaf-outline" text={evidence.join('\n\n')} />}
      <Button kind="plain" label="Close" onPress={onClose} />
    </Dialog>
  );
}
