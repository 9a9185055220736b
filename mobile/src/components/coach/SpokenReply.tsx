import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Spoken } from '@/components/urge/Spoken';
import type { Turn } from '@/services/contracts/coach';

/** Reads out a reply that was waited for, and no old one. A crisis card announces itself. */
export function SpokenReply({ last }: { last: Turn | undefined }): ReactElement {
  const [awaitedId, setAwaitedId] = useState<string | null>(null);
  if (last?.unanswered === 'waiting' && last.id !== awaitedId) setAwaitedId(last.id);
  const reply = last?.id === awaitedId && !last.flaggedRisk ? last.reply : null;
  return (
    <View className="absolute h-px w-px overflow-hidden">
      <Spoken text={reply?.text ?? ''} />
    </View>
  );
}
