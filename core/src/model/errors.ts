/** Clients branch on these, never on a message's words. */
export type ErrorCode =
  | 'invalid_input'
  | 'too_large'
  | 'rate_limited'
  | 'unauthorized'
  | 'forbidden'
  | 'not_found'
  | 'conflict'
  | 'wrong_code'
  | 'code_expired'
  | 'mail_unavailable'
  | 'provider_unavailable'
  | 'subscription_required'
  | 'purchase_rejected'
  | 'purchase_in_use'
  | 'suspended'
  | 'contains_numbers'
  | 'limit_reached'
  | 'unavailable'
  | 'internal';

export interface ErrorBody {
  code: ErrorCode;
  message: string;
  /** With `invalid_input`: the field at fault. */
  field?: string;
  /** With `rate_limited`. */
  retryAfterSec?: number;
  /** With `suspended`. */
  until?: string;
}

export type Reply<T> = { success: true; data: T } | { success: false; error: ErrorBody };
