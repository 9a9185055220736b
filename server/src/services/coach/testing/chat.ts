import { screenForRisk } from '@companion/core/safety/screenForRisk';
import type { Coach, CoachAnswer, CoachRequest, CoachTurn } from '../coach';
import { createCoach } from '../createCoach';
import { crisisReply } from '../crisisReply';

/** One member's conversation, screened first as the socket does it. */
export function startChat({
  coach = createCoach(null),
  memory = null,
  ...member
}: Partial<CoachRequest> & { coach?: Coach } = {}) {
  const history: CoachTurn[] = [];
  return async function send(text: string): Promise<CoachAnswer> {
    const verdict = screenForRisk(text);
    const answer = verdict.flagged
      ? crisisReply(verdict.kind, memory)
      : await coach.answer({
          text,
          history: [...history],
          patterns: [],
          goals: [],
          localHour: 14,
          memory,
          seeSomeoneToday: verdict.seeSomeoneToday,
          ...member,
        });
    memory = JSON.parse(JSON.stringify(answer.memory));
    history.push({ role: 'user', text }, { role: 'coach', text: answer.text });
    return answer;
  };
}

/** The answer to the last of these messages. */
export async function lastAnswer(...messages: string[]) {
  const send = startChat();
  let answer;
  for (const text of messages) answer = await send(text);
  return answer;
}
