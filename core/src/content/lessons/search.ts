import MiniSearch from 'minisearch';
import { LESSONS } from './course';

export interface Passage {
  lessonId: string;
  title: string;
  text: string;
  score: number;
}

let index: MiniSearch | undefined;

function buildIndex(): MiniSearch {
  const built = new MiniSearch({
    fields: ['title', 'text'],
    storeFields: ['lessonId', 'title', 'text'],
  });
  built.addAll(
    LESSONS.flatMap(({ id, title, cards }) =>
      cards.map((card, at) => ({
        id: `${id}.${at}`,
        lessonId: id,
        title,
        text: card.paragraphs.join(' '),
      })),
    ),
  );
  return built;
}

export function findPassages(question: string, limit: number): Passage[] {
  index ??= buildIndex();
  return index
    .search(question)
    .slice(0, limit)
    .map(({ lessonId, title, text, score }) => ({ lessonId, title, text, score }));
}
