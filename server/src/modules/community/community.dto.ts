import { IsBoolean, IsIn, IsOptional, Matches } from 'class-validator';

import {
  REACTION_KINDS,
  TOPICS,
  type NewComment,
  type NewPost,
  type ReactionKind,
  type Topic,
} from '@companion/core/model/community';
import { LIMITS } from '@companion/core/model/limits';
import { tidyBody } from '@companion/core/rules/community';

import { IsId, IsText, MayBeAbsent, Tidied } from '../../middlewares/fieldRules';

export class IdDto {
  @IsId() id!: string;
}

export class CommentKeyDto extends IdDto {
  @IsId() postId!: string;
}

export class ReactionKeyDto extends IdDto {
  @IsIn(REACTION_KINDS) kind!: ReactionKind;
}

export class PageDto {
  @IsOptional()
  @Matches(/^\d{0,18}$/, { message: 'must come from an earlier page' })
  cursor?: string;
}

export class FeedDto extends PageDto {
  @Tidied((topic) => topic.trim().toLowerCase())
  @IsOptional()
  @IsIn([...TOPICS, ''], { message: `must be one of ${TOPICS.join(', ')}` })
  topic?: Topic;
}

class WarningsDto {
  @MayBeAbsent() @IsBoolean() contentWarning?: boolean;
  @MayBeAbsent() @IsBoolean() flaggedRisk?: boolean;
}

export class NewPostDto extends WarningsDto implements NewPost {
  @IsIn(TOPICS) topic!: Topic;
  @Tidied(tidyBody) @IsText(LIMITS.post, 1) body!: string;
}

export class NewCommentDto extends WarningsDto implements NewComment {
  @Tidied(tidyBody) @IsText(LIMITS.comment, 1) body!: string;
}
