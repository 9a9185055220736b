import type { Database } from '../../database/database';

export class PushTokenRepository {
  constructor(private readonly database: Database) {}

  async save(userId: string, token: string, platform: string, now: Date): Promise<void> {
    await this.database.query(
      `INSERT INTO push_tokens (user_id, token, platform, registered_at) VALUES ($1, $2, $3, $4)
       ON CONFLICT (user_id, token) DO UPDATE SET platform = $3, registered_at = $4`,
      [userId, token, platform, now],
    );
  }

  async keepNewest(userId: string, count: number): Promise<void> {
    await this.database.query(
      `DELETE FROM push_tokens WHERE user_id = $1 AND token IN
         (SELECT token FROM push_tokens WHERE user_id = $1 ORDER BY registered_at DESC OFFSET $2)`,
      [userId, count],
    );
  }
}
