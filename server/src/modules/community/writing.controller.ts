import { Authorized, Delete, JsonController, Put } from 'routing-controllers';

import type { Published } from '@companion/core/model/community';

import { ValidBody, ValidParams } from '../../middlewares/input';
import { CurrentMember } from '../../middlewares/member';
import type { Member } from '../auth/signIn.service';
import { CommentKeyDto, IdDto, NewCommentDto, NewPostDto } from './community.dto';
import type { WritingService } from './writing.service';

@Authorized()
@JsonController('/community')
export class WritingController {
  constructor(private readonly writing: WritingService) {}

  @Put('/posts/:id')
  post(
    @CurrentMember() member: Member,
    @ValidParams(IdDto) key: IdDto,
    @ValidBody(NewPostDto) post: NewPostDto,
  ): Promise<Published> {
    return this.writing.post(member.id, key.id, post);
  }

  @Put('/posts/:postId/comments/:id')
  comment(
    @CurrentMember() member: Member,
    @ValidParams(CommentKeyDto) key: CommentKeyDto,
    @ValidBody(NewCommentDto) comment: NewCommentDto,
  ): Promise<Published> {
    return this.writing.comment(member.id, key.postId, key.id, comment);
  }

  @Delete('/items/:id')
  remove(@CurrentMember() member: Member, @ValidParams(IdDto) key: IdDto): Promise<void> {
    return this.writing.remove(member.id, key.id);
  }
}
