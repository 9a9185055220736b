import MiniSearch, { type SearchResult } from 'minisearch';

import { LESSONS } from './course';
import { searchTerms } from './searchTerms';

export interface Passage {
  lessonId: string;
  title: string;
  text: string;
  /** Higher is better. Comparable only among the results of one search. */
  score: number;
}

interface IndexedCard extends Omit<Passage, 'score'> {
  id: string;
  answers: string;
  /** The terms of each question that the card answers. */
  questions: string[][];
}

/** Bounds the work of typo matching on a very long message. */
const MAX_TERMS = 60;
const MIN_TYPO_LENGTH = 6;

let index: MiniSearch<IndexedCard> | undefined;

function buildIndex(): MiniSearch<IndexedCard> {
  const built = new MiniSearch<IndexedCard>({
    fields: ['answers', 'title', 'text'],
    storeFields: ['lessonId', 'title', 'text', 'questions'],
    tokenize: searchTerms,
    searchOptions: {
      boost: { answers: 4 },
      tokenize: (terms) => terms.split(' '),
      fuzzy: (term) => (term.length >= MIN_TYPO_LENGTH ? 1 : false),
    },
  });
  for (const { id, title, cards } of LESSONS) {
    cards.forEach(({ paragraphs, answers }, at) => {
      if (!answers) return;
      built.add({
        id: `${id}/${at}`,
        lessonId: id,
        title,
        text: paragraphs.join(' '),
        answers: answers.join(' '),
        questions: answers.map((answer) => [...new Set(searchTerms(answer))]),
      });
    });
  }
  return built;
}

/**
 * From 0 to 1: how alike the member's question and the card's nearest one are. It is 0 unless they
 * share most of their terms, since one shared word such as "eat" says little.
 */
function likeness(hit: SearchResult & IndexedCard, askedCount: number): number {
  const foundInCard = hit.queryTerms.length / askedCount;
  const likenesses = hit.questions.map((question) => {
    const shared = question.filter((term) => hit.terms.includes(term)).length;
    const overlap = (2 * shared) / (question.length + askedCount);
    const askedInFull = shared === question.length && shared >= 2;
    return askedInFull || (overlap > 0.5 && foundInCard > 0.5) ? overlap : 0;
  });
  return Math.max(...likenesses);
}

/** The lesson cards that answer a question, best first. Empty when none fits well. */
export function findPassages(question: string, limit: number): Passage[] {
  index ??= buildIndex();
  const terms = [...new Set(searchTerms(question))].slice(-MAX_TERMS);
  if (terms.length === 0) return [];
  return (index.search(terms.join(' ')) as (SearchResult & IndexedCard)[])
    .map((hit) => {
      const { lessonId, title, text } = hit;
      // Likeness leads; the library's score, which grows with rare words, settles near ties.
      return {
        lessonId,
        title,
        text,
        score: likeness(hit, terms.length) ** 2 * Math.log1p(hit.score),
      };
    })
    .filter((passage) => passage.score > 0)
    .sort((a, b) => b.score - a.score)
    .slice(0, limit);
}
