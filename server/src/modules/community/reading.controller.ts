import { Authorized, Delete, Get, JsonController, Post, Put } from 'routing-controllers';

import type { Filters, Item, Page, Thread } from '@companion/core/model/community';

import { ValidParams, ValidQuery } from '../../middlewares/input';
import { CurrentMember } from '../../middlewares/member';
import type { Member } from '../auth/signIn.service';
import { FeedDto, IdDto, PageDto, ReactionKeyDto } from './community.dto';
import type { ReadingService } from './reading.service';

@Authorized()
@JsonController('/community')
export class ReadingController {
  constructor(private readonly reading: ReadingService) {}

  @Get('/posts')
  posts(@CurrentMember() member: Member, @ValidQuery(FeedDto) query: FeedDto): Promise<Page<Item>> {
    return this.reading.posts(member.id, query.topic, query.cursor);
  }

  @Get('/posts/:id')
  thread(
    @CurrentMember() member: Member,
    @ValidParams(IdDto) key: IdDto,
    @ValidQuery(PageDto) query: PageDto,
  ): Promise<Thread> {
    return this.reading.thread(member.id, key.id, query.cursor);
  }

  @Put('/posts/:id/reactions/:kind')
  react(
    @CurrentMember() member: Member,
    @ValidParams(ReactionKeyDto) key: ReactionKeyDto,
  ): Promise<void> {
    return this.reading.react(member.id, key.id, key.kind, true);
  }

  @Delete('/posts/:id/reactions/:kind')
  takeBackReaction(
    @CurrentMember() member: Member,
    @ValidParams(ReactionKeyDto) key: ReactionKeyDto,
  ): Promise<void> {
    return this.reading.react(member.id, key.id, key.kind, false);
  }

  @Post('/items/:id/hide')
  hide(@CurrentMember() member: Member, @ValidParams(IdDto) key: IdDto): Promise<void> {
    return this.reading.hide(member.id, key.id);
  }

  @Post('/items/:id/block')
  block(@CurrentMember() member: Member, @ValidParams(IdDto) key: IdDto): Promise<void> {
    return this.reading.block(member.id, key.id);
  }

  @Get('/filters')
  filters(@CurrentMember() member: Member): Promise<Filters> {
    return this.reading.filtersOf(member.id);
  }

  @Delete('/filters/blocks/:id')
  unblock(@CurrentMember() member: Member, @ValidParams(IdDto) key: IdDto): Promise<void> {
    return this.reading.unblock(member.id, key.id);
  }

  @Delete('/filters/hidden')
  unhideAll(@CurrentMember() member: Member): Promise<void> {
    return this.reading.unhideAll(member.id);
  }
}
