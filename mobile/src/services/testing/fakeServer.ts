import type { Account } from '@companion/core/model/account';
import type { WireRecord } from '@companion/core/model/records';
import { toInstant } from '@companion/core/model/time';
import { extendCrisisFlag } from '@companion/core/rules/crisisFlag';
import { supersedes } from '@companion/core/rules/merge';

import { ApiFailure, type FailureCode } from '../contracts/api';
import type { ApiRequest } from '../remote/transport';

export function failure(code: FailureCode, details = {}): ApiFailure {
  return new ApiFailure({ code, message: code, ...details });
}

/** The server's rules for tokens and records, in memory. A member's id is their address's first part. */
export class FakeServer {
  pageSize = 1000;
  lineage = 'first';
  accounts = new Map<string, Account>();
  accessTokens = new Map<string, string>();
  refreshTokens = new Map<string, string>();
  private rows = new Map<string, { userId: string; sequence: number; record: WireRecord }>();
  private counter = 0;

  recordsOf(userId: string): WireRecord[] {
    return [...this.rows.values()].filter((row) => row.userId === userId).map((row) => row.record);
  }

  put(userId: string, record: WireRecord): WireRecord {
    const key = `${userId}/${record.type}/${record.id}`;
    const held = this.rows.get(key)?.record;
    if (held && !supersedes(record, held)) return held;
    const clamped = Math.min(Date.parse(record.updatedAt), Date.now());
    const updatedAt = toInstant(held ? Math.max(clamped, Date.parse(held.updatedAt) + 1) : clamped);
    this.rows.delete(key);
    this.rows.set(key, { userId, sequence: ++this.counter, record: { ...record, updatedAt } });
    return { ...record, updatedAt };
  }

  /** Gives the function that restores the records as they are now. */
  backUp(): () => void {
    const rows = new Map(this.rows);
    return () => {
      this.rows = new Map(rows);
      this.lineage = `restored-${++this.counter}`;
    };
  }

  answer({ method, path, body, accessToken }: ApiRequest): unknown {
    if (path === '/lineage') return { lineage: this.lineage };
    if (path === '/auth/email/verify') return this.signIn(body.email.split('@')[0]);
    if (path === '/auth/sign-out') return this.refreshTokens.delete(body.refreshToken);
    if (path === '/auth/refresh') {
      const owner = this.refreshTokens.get(body.refreshToken);
      if (!owner) throw failure('unauthorized');
      // Stricter than the real server, so that a second use of one token shows up.
      this.refreshTokens.delete(body.refreshToken);
      return this.issue(owner);
    }

    const userId = this.accessTokens.get(accessToken);
    if (!userId) throw failure('unauthorized');
    const account = this.accounts.get(userId);
    if (path === '/account') return { ...account, user: Object.assign(account.user, body) };
    if (path === '/account/crisis-flag') {
      account.crisisUntil = extendCrisisFlag(account.crisisUntil, Date.parse(body.raisedAt));
      return account;
    }
    if (method === 'GET') return this.page(userId, Number(path.split('cursor=')[1] ?? 0));

    const [, , type, id] = path.split('/');
    if (/\\u(0000|d[89a-f])/.test(JSON.stringify(body ?? ''))) throw failure('invalid_input');
    if (body?.thoughts?.length > 2000 || body?.syncState) throw failure('invalid_input');
    const marker = { deleted: true, updatedAt: toInstant(Date.now()) };
    return this.put(userId, { ...(method === 'PUT' ? body : marker), type, id });
  }

  private page(userId: string, after: number): unknown {
    const rest = [...this.rows.values()].filter((r) => r.userId === userId && r.sequence > after);
    const page = rest.slice(0, this.pageSize);
    return {
      records: page.map((row) => row.record),
      cursor: String(page.at(-1)?.sequence ?? after),
      hasMore: rest.length > page.length,
    };
  }

  register(id: string, profile = {}): Account {
    const user = {
      id,
      role: 'member',
      alias: 'Quiet Harbour',
      patterns: [],
      goals: [],
      reminderTime: null,
      timezone: 'UTC',
      onboarded: true,
      suspendedUntil: null,
      ...profile,
    };
    const account = { user, entitlement: null, crisisUntil: null };
    this.accounts.set(id, account);
    return account;
  }

  private signIn(id: string): unknown {
    const account = this.accounts.get(id) ?? this.register(id);
    return { ...this.issue(id), user: account.user };
  }

  private issue(userId: string): object {
    const serial = ++this.counter;
    const pair = { accessToken: `access-token-${serial}`, refreshToken: `refresh-token-${serial}` };
    this.accessTokens.set(pair.accessToken, userId);
    this.refreshTokens.set(pair.refreshToken, userId);
    return pair;
  }
}
