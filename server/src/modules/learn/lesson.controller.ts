import { Authorized, Get, JsonController } from 'routing-controllers';

import { CurrentMember } from '../../middlewares/member';
import type { Member } from '../auth/signIn.service';
import type { LessonOutline, LessonService } from './lesson.service';

@Authorized()
@JsonController('/lessons')
export class LessonController {
  constructor(private readonly lessons: LessonService) {}

  @Get()
  list(@CurrentMember() member: Member): Promise<LessonOutline[]> {
    return this.lessons.listFor(member.id);
  }
}
