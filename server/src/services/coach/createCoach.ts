import { findPassages } from '@companion/core/content/lessons/search';
import { createBuiltInCoach } from './builtIn/builtInCoach';
import type { Coach } from './coach';

export interface ModelSettings {
  url: string;
  name: string;
  key?: string;
}

export interface CoachOptions {
  onTrouble?: (trouble: { call: 'screen' | 'reply'; reason: string }) => void;
}

export function createCoach(_model: ModelSettings | null, _options: CoachOptions = {}): Coach {
  return createBuiltInCoach({ findLesson: (question) => findPassages(question, 3), now: Date.now });
}
