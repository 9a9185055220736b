import { LIMITS, SIGN_IN_CODE_LENGTH } from '../model/limits';

export function normalizeEmail(typed: string): string {
  return typed.normalize('NFKC').trim().toLowerCase();
}

/** Takes a normalized address. Separators are refused so that one address is one recipient. */
export function isEmail(email: string): boolean {
  return (
    email.length <= LIMITS.email &&
    /^[^\s@,;:<>()"\\]+@[^\s@,;:<>()"\\.]+(\.[^\s@,;:<>()"\\.]+)+$/.test(email)
  );
}

/** Codes get pasted with spaces and dashes, or typed in full-width digits. */
export function normalizeCode(typed: string): string {
  return typed.normalize('NFKC').replace(/[\s-]/g, '');
}

export function isSignInCode(code: string): boolean {
  return code.length === SIGN_IN_CODE_LENGTH && /^\d+$/.test(code);
}
