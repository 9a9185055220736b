import { Transform, Type, type ClassConstructor } from 'class-transformer';
import { IsBoolean, IsIn, IsOptional, isObject, Matches, ValidateNested } from 'class-validator';

import { LIMITS } from '@companion/core/model/limits';
import {
  OUTCOMES,
  PLAN_ITEM_KINDS,
  RECORD_TYPES,
  URGE_TYPES,
  type CheckIn,
  type LessonProgress,
  type Outcome,
  type PlanItem,
  type PlanItemKind,
  type Preferences,
  type RecordFields,
  type RecordType,
  type Reflection,
  type UrgeSession,
  type UrgeType,
} from '@companion/core/model/records';
import type { Instant, LocalDate } from '@companion/core/model/time';

import {
  IsId,
  IsInstant,
  IsLocalDate,
  IsText,
  IsTextList,
  IsWhole,
  Satisfies,
  Tidied,
} from '../../middlewares/fieldRules';

const IsIntensity = (): PropertyDecorator => IsWhole(LIMITS.intensityMin, LIMITS.intensityMax);
const LowerCased = (): PropertyDecorator => Tidied((text) => text.toLowerCase());

/** Null is taken as "left out", since the app's types have no null for these fields. */
function Omittable(): PropertyDecorator {
  return (target, key) => {
    Transform(({ value }) => value ?? undefined)(target, key);
    IsOptional()(target, key);
  };
}

export class RecordKeyDto {
  @IsIn(RECORD_TYPES) type!: RecordType;
  @IsId() id!: string;
}

export class RecordPageDto {
  @IsOptional()
  @Matches(/^\d{0,18}$/, { message: 'must be a cursor from an earlier page' })
  cursor?: string;
}

class VersionDto {
  @IsInstant() updatedAt!: Instant;
}

class StampedDto extends VersionDto {
  @Omittable() @IsLocalDate() localDate?: LocalDate;
  @Omittable() @IsWhole(0, 23) localHour?: number;
}

class CheckInDto implements CheckIn {
  @IsWhole(0, LIMITS.durationSec) atSec!: number;
  @IsIntensity() intensity!: number;
}

class UrgeSessionDto extends StampedDto implements UrgeSession {
  @IsIn(URGE_TYPES) urgeType!: UrgeType;
  @IsIntensity() intensityBefore!: number;
  @IsOptional() @IsIntensity() intensityAfter: number | null = null;
  @IsText(LIMITS.slug, 1) toolId!: string;
  @IsWhole(0, LIMITS.durationSec) durationSec!: number;
  @IsOptional() @IsIn(OUTCOMES) outcome: Outcome | null = null;
  @IsInstant() startedAt!: Instant;
  @IsOptional() @IsInstant() endedAt: Instant | null = null;

  @Omittable()
  @Satisfies(
    (value) => Array.isArray(value) && value.length <= LIMITS.checkIns && value.every(isObject),
    `must be a list of at most ${LIMITS.checkIns} check-ins`,
  )
  @ValidateNested()
  @Type(() => CheckInDto)
  checkIns?: CheckIn[];
}

class ReflectionDto extends StampedDto implements Reflection {
  @IsOptional() @LowerCased() @IsId() sessionId: string | null = null;
  @IsText(LIMITS.trigger) trigger!: string;
  @IsTextList(LIMITS.feelings, LIMITS.feeling) feelings!: string[];
  @IsText(LIMITS.thoughts) thoughts!: string;
  @IsText(LIMITS.helped) helped!: string;
  @IsInstant() createdAt!: Instant;
}

class LessonProgressDto extends StampedDto implements LessonProgress {
  @IsText(LIMITS.slug, 1) lessonId!: string;
  @IsInstant() completedAt!: Instant;
}

class PlanItemDto extends VersionDto implements PlanItem {
  @IsIn(PLAN_ITEM_KINDS) kind!: PlanItemKind;
  @IsText(LIMITS.planText) text!: string;
  @Omittable() @IsText(LIMITS.phone) phone?: string;
  @IsInstant() createdAt!: Instant;
}

class PreferencesDto extends VersionDto implements Preferences {
  @Omittable() @IsBoolean() hideStreak?: boolean;
  @Omittable() @IsTextList(LIMITS.activityIds, LIMITS.slug) favouriteActivities?: string[];
  @Omittable() @IsTextList(LIMITS.activityIds, LIMITS.slug) hiddenActivities?: string[];

  @Omittable()
  @Satisfies(
    (value) =>
      typeof value === 'number' && value >= LIMITS.breathSecMin && value <= LIMITS.breathSecMax,
    `must be a number from ${LIMITS.breathSecMin} to ${LIMITS.breathSecMax}`,
  )
  breathSec?: number;
}

export type RecordBody<T extends RecordType = RecordType> = RecordFields[T] & {
  updatedAt: Instant;
};

export const RECORD_DTOS: { [T in RecordType]: ClassConstructor<RecordBody<T>> } = {
  'urge-session': UrgeSessionDto,
  reflection: ReflectionDto,
  'lesson-progress': LessonProgressDto,
  'plan-item': PlanItemDto,
  preferences: PreferencesDto,
};
