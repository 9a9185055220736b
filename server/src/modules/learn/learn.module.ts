import { LESSONS } from '@companion/core/content/lessons/course';

import { CreateLessons1799200000008 } from '../../migrations/1799200000008-CreateLessons';
import type { AreaModule } from '../area';
import { LessonController } from './lesson.controller';
import { LessonRepository } from './lesson.repository';
import { LessonService } from './lesson.service';

export const learnModule: AreaModule = {
  migrations: [CreateLessons1799200000008],
  create({ database, entitlements }) {
    const lessons = new LessonRepository(database);
    return {
      controllers: [new LessonController(new LessonService(lessons, entitlements))],
      start: () => lessons.replaceAll(LESSONS),
    };
  },
};
