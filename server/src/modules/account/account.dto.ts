import { Transform } from 'class-transformer';
import { IsBoolean, IsIn, IsOptional, isTimeZone, Matches, ValidateBy } from 'class-validator';

import {
  GOALS,
  PATTERNS,
  type Goal,
  type Pattern,
  type ProfileChange,
} from '@companion/core/model/account';
import type { Instant } from '@companion/core/model/time';
import { aliasProblem, normalizeAlias } from '@companion/core/rules/alias';

import {
  IsChoiceList,
  IsInstant,
  IsText,
  MayBeAbsent,
  Satisfies,
  Tidied,
} from '../../middlewares/fieldRules';

const PLATFORMS = ['ios', 'android', 'web'];
const PUSH_TOKEN_LENGTH = 512;

function WithoutRepeats(): PropertyDecorator {
  return Transform(({ value }) => (Array.isArray(value) ? [...new Set(value)] : value));
}

function IsAlias(): PropertyDecorator {
  const problemWith = (value: unknown): string | null =>
    typeof value === 'string' ? aliasProblem(value) : 'must be text';
  return ValidateBy({
    name: 'alias',
    validator: {
      validate: (value) => problemWith(value) === null,
      defaultMessage: (field) => problemWith(field?.value) ?? '',
    },
  });
}

export class ProfileChangeDto implements ProfileChange {
  @MayBeAbsent() @Tidied(normalizeAlias) @IsAlias() alias?: string;
  @MayBeAbsent() @WithoutRepeats() @IsChoiceList(PATTERNS) patterns?: Pattern[];
  @MayBeAbsent() @WithoutRepeats() @IsChoiceList(GOALS) goals?: Goal[];
  @MayBeAbsent() @IsBoolean() onboarded?: boolean;

  @IsOptional()
  @Matches(/^([01]\d|2[0-3]):[0-5]\d$/, { message: 'must be a time such as 20:30' })
  reminderTime?: string | null;

  @MayBeAbsent()
  @Satisfies(
    (value) => typeof value === 'string' && isTimeZone(value),
    'must be a time zone such as Europe/London',
  )
  timezone?: string;
}

export class CrisisFlagDto {
  @IsInstant() raisedAt!: Instant;
}

export class PushTokenDto {
  @IsText(PUSH_TOKEN_LENGTH, 1) token!: string;
  @IsIn(PLATFORMS) platform!: string;
}
