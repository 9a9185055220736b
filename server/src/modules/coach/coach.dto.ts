import { IsOptional, Matches } from 'class-validator';

import type { ClientFrame } from '@companion/core/model/coach';
import { LIMITS } from '@companion/core/model/limits';
import type { RiskKind } from '@companion/core/model/risk';

import { IsText } from '../../middlewares/fieldRules';

const RISK_KINDS: readonly RiskKind[] = ['suicide', 'self-harm', 'medical'];

export class CoachPageDto {
  @IsOptional()
  @Matches(/^\d{0,18}$/, { message: 'must be a cursor from an earlier page' })
  before?: string;
}

export class MessageKeyDto {
  @IsText(LIMITS.slug, 1) id!: string;
}

export type ReadFrame = ClientFrame | { type: 'unreadable'; id: string };

/** More forgiving than a DTO, so that a stray character or field never hides a crisis. */
export function readFrame(raw: string): ReadFrame {
  const { type, token, id: sentId, text, flaggedRisk, riskKind } = fieldsOf(raw);
  if (type === 'ping') return { type };
  if (type === 'auth' && typeof token === 'string') return { type, token };
  const id = typeof sentId === 'string' && sentId.length <= LIMITS.slug ? sentId : '';
  if (type !== 'user_message' || !id || id !== storable(id) || typeof text !== 'string') {
    return { type: 'unreadable', id };
  }
  return {
    type,
    id,
    text: storable(text),
    flaggedRisk: flaggedRisk === true,
    riskKind: RISK_KINDS.find((kind) => kind === riskKind),
  };
}

function fieldsOf(raw: string): Record<string, unknown> {
  try {
    return Object(JSON.parse(raw));
  } catch {
    return {};
  }
}

/** PostgreSQL holds neither U+0000 nor half a surrogate pair. */
function storable(text: string): string {
  return Buffer.from(text.replaceAll('\0', '')).toString();
}
