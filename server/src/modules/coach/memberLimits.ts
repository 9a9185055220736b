export const SOCKETS_PER_MEMBER = 32;
/** Room for the longest messages at the flood limit's pace. */
export const CHARACTERS_PER_BEAT = 256 * 1024;

/**
 * What one member may take of this instance, over all their sockets. Every message is screened
 * before the database's limits can refuse it, and screening costs by the character.
 */
export class MemberLimits {
  private readonly seats = new Map<string, Set<() => void>>();
  private readonly characters = new Map<string, number>();

  /** One socket too many evicts the oldest, the likeliest to be dead. Call the result on leaving. */
  seat(memberId: string, evict: () => void): () => void {
    const seats = this.seats.get(memberId) ?? new Set();
    this.seats.set(memberId, seats.add(evict));
    const [oldest] = seats;
    if (oldest && seats.size > SOCKETS_PER_MEMBER) {
      seats.delete(oldest);
      oldest();
    }
    return () => {
      if (seats.delete(evict) && seats.size === 0) this.seats.delete(memberId);
    };
  }

  admitText(memberId: string, text: string): boolean {
    const total = (this.characters.get(memberId) ?? 0) + text.length;
    if (total > CHARACTERS_PER_BEAT) return false;
    this.characters.set(memberId, total);
    return true;
  }

  beat(): void {
    this.characters.clear();
  }
}
