import type { Lesson } from '@companion/core/model/lesson';
import { isLessonOpen } from '@companion/core/rules/lessons';

import type { EntitlementService } from '../billing/entitlement.service';
import type { LessonRepository } from './lesson.repository';

export type LessonOutline = Pick<
  Lesson,
  'id' | 'module' | 'order' | 'title' | 'summary' | 'freeTier'
>;

export class LessonService {
  /** Read once: the table changes only when a server starts. */
  private course?: Lesson[];

  constructor(
    private readonly lessons: LessonRepository,
    private readonly entitlements: EntitlementService,
  ) {}

  /** The whole course, with only the outline of a lesson that the member cannot open. */
  async listFor(userId: string): Promise<(Lesson | LessonOutline)[]> {
    const subscribed = await this.entitlements.isSubscribed(userId);
    this.course ??= await this.lessons.findAll();
    return this.course.map((lesson) =>
      isLessonOpen(lesson, subscribed) ? lesson : outlineOf(lesson),
    );
  }
}

function outlineOf({ id, module, order, title, summary, freeTier }: Lesson): LessonOutline {
  return { id, module, order, title, summary, freeTier };
}
