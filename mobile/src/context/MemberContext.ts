import { createContext, useContext } from 'react';

import type { Member } from '@/services/contracts/auth';

export const MemberContext = createContext<Member | null>(null);

export function useMember(): Member {
  const member = useContext(MemberContext);
  if (!member) throw new Error('useMember needs a screen under app/(member)');
  return member;
}
