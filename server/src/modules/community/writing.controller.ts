import type { Request } from 'express';
import { Authorized, Delete, JsonController, Put, Req } from 'routing-controllers';

import type { Published } from '@companion/core/model/community';

import { parseInput, ValidParams } from '../../middlewares/input';
import { CurrentMember } from '../../middlewares/member';
import type { Member } from '../auth/signIn.service';
import { CommentKeyDto, IdDto, NewCommentDto, NewPostDto } from './community.dto';
import type { WritingService } from './writing.service';

@Authorized()
@JsonController('/community')
export class WritingController {
  constructor(private readonly writing: WritingService) {}

  // These two check their input only after the screen, so that no refusal can hide a crisis.
  @Put('/posts/:id')
  async post(@CurrentMember() member: Member, @Req() request: Request): Promise<Published> {
    const risk = await this.writing.screen(member.id, request.body);
    const { id } = parseInput(IdDto, request.params);
    return this.writing.post(member.id, id, parseInput(NewPostDto, request.body), risk);
  }

  @Put('/posts/:postId/comments/:id')
  async comment(@CurrentMember() member: Member, @Req() request: Request): Promise<Published> {
    const risk = await this.writing.screen(member.id, request.body);
    const key = parseInput(CommentKeyDto, request.params);
    return this.writing.comment(member.id, key, parseInput(NewCommentDto, request.body), risk);
  }

  @Delete('/items/:id')
  remove(@CurrentMember() member: Member, @ValidParams(IdDto) key: IdDto): Promise<void> {
    return this.writing.remove(member.id, key.id);
  }
}
