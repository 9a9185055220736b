import { rateLimited } from '../../utils/apiError';
import type { Clock } from '../../utils/clock';
import type { Signer } from '../../utils/signer';
import type { ThrottleRepository } from './throttle.repository';

export interface Rate {
  /** Keeps this rate's counts apart from every other's. */
  name: string;
  limit: number;
  windowMs: number;
}

/** Rate limits that hold across instances. Who was counted is stored only as a keyed hash. */
export class ThrottleService {
  constructor(
    private readonly tallies: ThrottleRepository,
    private readonly signer: Signer,
    private readonly clock: Clock,
  ) {}

  /** Counts one use, and throws `rate_limited` if that is one too many. */
  async spend(rate: Rate, who: string): Promise<void> {
    const now = this.clock();
    const { hits, resetsAt } = await this.tallies.hit(
      this.keyOf(rate, who),
      rate.limit + 1,
      new Date(now),
      new Date(now + rate.windowMs),
    );
    if (hits > rate.limit) throw rateLimited(resetsAt.getTime() - now);
  }

  refund(rate: Rate, who: string): Promise<void> {
    return this.tallies.takeBack(this.keyOf(rate, who), rate.limit);
  }

  reset(rate: Rate, who: string): Promise<void> {
    return this.tallies.remove(this.keyOf(rate, who));
  }

  sweep(): Promise<void> {
    return this.tallies.removeEnded(new Date(this.clock()));
  }

  private keyOf(rate: Rate, who: string): string {
    return this.signer.hash(`throttle ${rate.name}`, who);
  }
}
