import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useMember } from '@/context/MemberContext';
import { useIfInFront } from '@/hooks/ui/useIfInFront';
import { notifyFailure } from '@/lib/notify';
import { services } from '@/services';
import type { ExportFile } from '@/services/contracts/export';

interface Export {
  busy: boolean;
  start: () => void;
  /** Set when the server was out of reach, until the member takes or leaves what the device has. */
  partial: { take: () => void; leave: () => void } | null;
}

export function useExport(): Export {
  const member = useMember();
  const ifInFront = useIfInFront();
  const [offered, offer] = useState<ExportFile | null>(null);
  const handOver = (file: ExportFile): void =>
    void services.files.handOver(file).catch(notifyFailure);
  const gather = useMutation({
    mutationFn: async () => {
      const file = await services.exportFor(member);
      // Whoever holds the phone after a sign-out must not be handed it.
      const now = services.auth.state();
      if (now.status !== 'signed-in' || now.member !== member) return;
      offer(file.complete ? null : file);
      if (file.complete) ifInFront(() => handOver(file));
    },
    onError: notifyFailure,
  });
  return {
    busy: gather.isPending,
    start: () => gather.isPending || gather.mutate(),
    partial: offered && {
      take() {
        offer(null);
        handOver(offered);
      },
      leave: () => offer(null),
    },
  };
}
