import { Authorized, Get, JsonController, Post } from 'routing-controllers';

import type { Page, QueueEntry } from '@companion/core/model/community';

import { ValidBody, ValidParams, ValidQuery } from '../../middlewares/input';
import { CurrentMember } from '../../middlewares/member';
import type { Member } from '../auth/signIn.service';
import { IdDto, PageDto } from '../community/community.dto';
import { DecisionDto, ReportDto } from './moderation.dto';
import type { ModerationService } from './moderation.service';

@JsonController()
export class ModerationController {
  constructor(private readonly moderation: ModerationService) {}

  @Authorized()
  @Post('/community/items/:id/report')
  report(
    @CurrentMember() member: Member,
    @ValidParams(IdDto) key: IdDto,
    @ValidBody(ReportDto) body: ReportDto,
  ): Promise<void> {
    return this.moderation.report(member.id, key.id, body.reason);
  }

  @Authorized('moderator')
  @Get('/moderation/queue')
  queue(
    @CurrentMember() member: Member,
    @ValidQuery(PageDto) query: PageDto,
  ): Promise<Page<QueueEntry>> {
    return this.moderation.queue(member.id, query.cursor);
  }

  @Authorized('moderator')
  @Post('/moderation/queue/:id')
  decide(
    @CurrentMember() member: Member,
    @ValidParams(IdDto) key: IdDto,
    @ValidBody(DecisionDto) body: DecisionDto,
  ): Promise<void> {
    return this.moderation.decide(member.id, key.id, body.decision);
  }
}
