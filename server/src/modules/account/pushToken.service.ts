import type { Clock } from '../../utils/clock';
import type { PushTokenRepository } from './pushToken.repository';

const TOKENS_KEPT = 10;

export class PushTokenService {
  constructor(
    private readonly tokens: PushTokenRepository,
    private readonly clock: Clock,
  ) {}

  async register(userId: string, token: string, platform: string): Promise<void> {
    await this.tokens.save(userId, token, platform, new Date(this.clock()));
    await this.tokens.keepNewest(userId, TOKENS_KEPT);
  }
}
