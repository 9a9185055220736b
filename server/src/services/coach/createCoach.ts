import { findPassages } from '@companion/core/content/lessons/search';
import { SECOND_MS } from '@companion/core/model/time';
import { checkReply as checkModelReply } from '@companion/core/safety/checkReply';
import { createChatClient, type ModelSettings } from '../model/chatClient';
import { createBuiltInCoach } from './builtIn/builtInCoach';
import type { Coach } from './coach';
import { createModelCoach, type ModelTrouble } from './withModel/modelCoach';

export interface CoachOptions {
  onTrouble?: (trouble: ModelTrouble) => void;
  now?: () => number;
  checkReply?: (text: string) => { stopped: boolean };
  /** The default leaves time to store and deliver a reply before the phone gives up at 30 s. */
  budgetMs?: number;
}

const PASSAGES = 3;

/** The model coach when a model service is set, and otherwise the built-in one. */
export function createCoach(
  model: ModelSettings | null | undefined,
  {
    checkReply = checkModelReply,
    onTrouble = () => {},
    now = () => Date.now(),
    budgetMs = 20 * SECOND_MS,
  }: CoachOptions = {},
): Coach {
  const builtIn = { findPassages: (question: string) => findPassages(question, PASSAGES), now };
  return model
    ? createModelCoach({
        ...builtIn,
        ask: createChatClient(model),
        checkReply,
        onTrouble,
        budgetMs,
      })
    : createBuiltInCoach(builtIn);
}
