import { QueryClientProvider } from '@tanstack/react-query';
import { useMemo, type ReactElement, type ReactNode } from 'react';

import { createQueryClient } from '@/lib/queryClient';
import type { Member } from '@/services/contracts/auth';

import { MemberContext } from './MemberContext';

type AppProvidersProps = { member: Member | null; children: ReactNode };

export function AppProviders({ member, children }: AppProvidersProps): ReactElement {
  // One cache for each account, so that nothing of one member is shown to the next.
  const scope = useMemo(() => ({ member, queries: createQueryClient() }), [member]);
  return (
    <MemberContext value={scope.member}>
      <QueryClientProvider client={scope.queries}>{children}</QueryClientProvider>
    </MemberContext>
  );
}
