import type { CoachAction } from '@companion/core/model/coachReply';
import { ModelError, type AskModel, type ModelFault } from '../../model/chatClient';
import { scriptedTurn, type BuiltInOptions, type ScriptedTurn } from '../builtIn/builtInCoach';
import { lessonAction } from '../builtIn/fromLessons';
import { stepId } from '../builtIn/lines';
import { normalise } from '../builtIn/normalise';
import { asksToLearn } from '../builtIn/understand';
import type { Coach, CoachAnswer, CoachRequest } from '../coach';
import { ASK_SUICIDE_AGAIN } from '../conversations/questions';
import { urgeTool } from '../conversations/script';
import { crisisReply } from '../crisisReply';
import { recall } from '../memory';
import { withSafetyNotes } from '../safetyNotes';
import { draftWithModel, type Briefing, type Draft } from './drafting';
import { screenWithModel } from './screening';

/** Why the built-in coach answered in the model's place. It holds nobody's words. */
export interface ModelTrouble {
  call: 'screen' | 'reply';
  reason: ModelFault | 'stopped';
}

export interface ModelCoachOptions extends BuiltInOptions {
  ask: AskModel;
  checkReply: (text: string) => { stopped: boolean };
  onTrouble: (trouble: ModelTrouble) => void;
  /** How long both calls may take, retries included. */
  budgetMs: number;
}

const PASSAGES_IN_PROMPT = 2;
/** A verdict is a few tokens, and its member is most likely waiting only to be refused. */
const SCREEN_ONLY_SHARE = 1 / 4;
/** A reply has no honest use for a figure, a phone number, a link, markup or a control code. */
const NEVER_IN_A_REPLY = /\d{2}|\d[\s.-]\d|https?:|www\.|[<>{}]|[^\P{Cc}\n]/u;
const ASKS_ABOUT_SUICIDE =
  /(?:suicid|(?:end|ending|take|taking) your (?:own )?life|kill(?:ing)? yourself)[^.!?]*\?/i;

function isFitToShow(draft: Draft, { history }: CoachRequest, options: ModelCoachOptions): boolean {
  const saidBefore = history.some(({ role, text }) => role === 'coach' && text === draft.text);
  return (
    !saidBefore &&
    [draft.text, ...draft.suggestions].every(
      (text) => !NEVER_IN_A_REPLY.test(text) && !options.checkReply(text).stopped,
    )
  );
}

function actionFor(
  draft: Draft,
  { request, passages: [passage] }: Briefing,
  scripted: ScriptedTurn,
): CoachAction | undefined {
  if (passage && asksToLearn(normalise(request.text))) return lessonAction(passage);
  if (!draft.urgeType) return undefined;
  // The type decides which tools are offered, and delay must never be offered for restriction.
  const { action } = scripted.answer;
  return action?.type === 'urge-tool' && action.urgeType === 'restrict'
    ? action
    : urgeTool(draft.urgeType);
}

function fromDraft(draft: Draft, briefing: Briefing, scripted: ScriptedTurn): CoachAnswer {
  const action = actionFor(draft, briefing, scripted);
  return {
    text: draft.text,
    suggestions: draft.suggestions,
    ...(action && { action }),
    risk: null,
    answeredBy: 'model',
    memory: {
      ...briefing.memory,
      topic: scripted.answer.memory.topic,
      // So that a plain "yes" raises the flag even if the model is down by then.
      asked: ASKS_ABOUT_SUICIDE.test(draft.text) ? stepId(ASK_SUICIDE_AGAIN) : null,
    },
  };
}

export function createModelCoach(options: ModelCoachOptions): Coach {
  const { ask, findPassages, now, onTrouble, budgetMs } = options;

  async function answer(request: CoachRequest): Promise<CoachAnswer> {
    const scripted = scriptedTurn(request, options);
    if (scripted.answer.risk) return scripted.answer;

    const wantsDraft = !scripted.fixed && !request.screenOnly;
    const briefing: Briefing = {
      request,
      memory: recall(request.memory, now()),
      passages: wantsDraft ? findPassages(request.text).slice(0, PASSAGES_IN_PROMPT) : [],
    };
    const calls = new AbortController();
    const stop = (): void => calls.abort();
    const deadline = setTimeout(stop, request.screenOnly ? budgetMs * SCREEN_ONLY_SHARE : budgetMs);
    request.signal?.addEventListener('abort', stop);
    let waiting = true;
    const noting = (call: ModelTrouble['call']) => (error: unknown) => {
      const reason = error instanceof ModelError ? error.fault : 'malformed';
      if (waiting && !request.signal?.aborted) onTrouble({ call, reason });
      return null;
    };

    try {
      request.signal?.throwIfAborted();
      const screening = screenWithModel(ask, request, calls.signal).catch(noting('screen'));
      const drafting = wantsDraft
        ? draftWithModel(ask, briefing, calls.signal).catch(noting('reply'))
        : null;
      const verdict = await screening;
      if (verdict?.flagged) return crisisReply(verdict.kind, request.memory, now());

      // Without a verdict the draft is never read.
      const draft = verdict && (await drafting);
      request.signal?.throwIfAborted();
      const fit = draft && isFitToShow(draft, request, options);
      if (draft && !fit) onTrouble({ call: 'reply', reason: 'stopped' });
      return withSafetyNotes(
        fit ? fromDraft(draft, briefing, scripted) : scripted.answer,
        request.seeSomeoneToday || verdict?.seeSomeoneToday,
      );
    } finally {
      waiting = false;
      stop();
      clearTimeout(deadline);
      request.signal?.removeEventListener('abort', stop);
    }
  }

  return { kind: 'model', answer };
}
