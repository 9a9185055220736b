import { IsIn } from 'class-validator';

import {
  DECISIONS,
  REPORT_REASONS,
  type Decision,
  type ReportReason,
} from '@companion/core/model/community';

export class ReportDto {
  @IsIn(REPORT_REASONS) reason!: ReportReason;
}

export class DecisionDto {
  @IsIn(DECISIONS) decision!: Decision;
}
