import { Authorized, Delete, Get, JsonController, Post } from 'routing-controllers';

import type { CoachPage } from '@companion/core/model/coach';

import { ValidParams, ValidQuery } from '../../middlewares/input';
import { CurrentMember } from '../../middlewares/member';
import type { Member } from '../auth/signIn.service';
import { CoachPageDto, MessageKeyDto } from './coach.dto';
import type { HistoryService } from './history.service';
import type { ReplyService } from './reply.service';

@Authorized()
@JsonController('/coach/messages')
export class CoachController {
  constructor(
    private readonly history: HistoryService,
    private readonly replies: ReplyService,
  ) {}

  @Get()
  async page(
    @CurrentMember() member: Member,
    @ValidQuery(CoachPageDto) query: CoachPageDto,
  ): Promise<CoachPage> {
    return {
      ...(await this.history.page(member.id, query.before)),
      ...(await this.replies.standing(member.id)),
    };
  }

  @Delete()
  async clear(@CurrentMember() member: Member): Promise<object> {
    await this.history.clear(member.id);
    return {};
  }

  @Post('/:id/report')
  async report(
    @CurrentMember() member: Member,
    @ValidParams(MessageKeyDto) key: MessageKeyDto,
  ): Promise<object> {
    await this.history.report(member.id, key.id);
    return {};
  }
}
