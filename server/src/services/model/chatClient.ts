import { setTimeout as sleep } from 'node:timers/promises';
import { withoutReasoning } from './reasoning';

export interface ModelSettings {
  /** The base address, ending in `/v1`. There is no default. */
  url: string;
  name?: string;
  key?: string;
}

export interface PromptMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface JsonQuestion {
  messages: PromptMessage[];
  /** Keep it flat and describe it in the prompt too: llama.cpp never shows it to the model. */
  format: { name: string; schema: object };
  maxTokens: number;
  temperature: number;
}

/** Asks for one JSON object. Rejects with a `ModelError`. */
export type AskModel = (
  question: JsonQuestion,
  signal: AbortSignal,
) => Promise<Record<string, unknown>>;

export type ModelFault =
  'unreachable' | 'timeout' | 'truncated' | 'empty' | 'malformed' | `status ${number}`;

/** Carries no body and no cause, since a server's error may quote the member's words. */
export class ModelError extends Error {
  constructor(
    readonly fault: ModelFault,
    /** Set when asking again may help: the least time to wait first. */
    readonly retryAfterMs?: number,
  ) {
    super(`The model service failed: ${fault}`);
  }
}

const RETRY_PAUSES_MS = [200, 800];
/** A server that asks for a longer wait is treated as down, so the member is answered now. */
const LONGEST_PAUSE_MS = 5000;

/** Far past any answer within `maxTokens`. */
const MAX_BODY_BYTES = 256 * 1024;

async function readBody({ body }: Response): Promise<string> {
  const chunks: Uint8Array[] = [];
  let bytes = 0;
  for await (const chunk of body ?? []) {
    if ((bytes += chunk.length) > MAX_BODY_BYTES) throw new ModelError('malformed');
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString();
}

function parseObject(json: string): Record<string, unknown> {
  try {
    const value: unknown = JSON.parse(json);
    if (typeof value === 'object' && value !== null) return value as Record<string, unknown>;
  } catch {
    // Reported below, without the parser's message, which quotes its input.
  }
  throw new ModelError('malformed');
}

interface Completion {
  choices?: ({ finish_reason?: unknown; message?: { content?: unknown } | null } | null)[] | null;
}

function readCompletion(body: string): Record<string, unknown> {
  const choice = (parseObject(body) as Completion).choices?.[0];
  if (!choice) throw new ModelError('malformed');
  if (choice.finish_reason !== 'stop') throw new ModelError('truncated');
  const content = choice.message?.content;
  const answer = typeof content === 'string' ? withoutReasoning(content) : '';
  if (answer === '') throw new ModelError('empty');
  return parseObject(answer.replace(/^```(?:json)?|```$/g, ''));
}

function refusal({ status, headers }: Response): ModelError {
  const passing = status === 429 || status >= 500;
  const waitMs = (Number(headers.get('retry-after')) || 0) * 1000;
  return new ModelError(
    `status ${status}`,
    passing && waitMs <= LONGEST_PAUSE_MS ? waitMs : undefined,
  );
}

/** A client for the chat protocol that llama.cpp, Ollama and vLLM share. */
export function createChatClient({ url, name, key }: ModelSettings): AskModel {
  const askOnce: AskModel = async ({ messages, format, maxTokens, temperature }, signal) => {
    try {
      const response = await fetch(`${url}/chat/completions`, {
        method: 'POST',
        // A conversation goes to the configured address and nowhere else.
        redirect: 'manual',
        signal,
        headers: {
          'content-type': 'application/json',
          ...(key && { authorization: `Bearer ${key}` }),
        },
        body: JSON.stringify({
          model: name,
          messages,
          temperature,
          max_tokens: maxTokens,
          stream: false,
          response_format: { type: 'json_schema', json_schema: format },
          // Thinking off: the first for llama.cpp and Ollama, the second for vLLM.
          reasoning_effort: 'none',
          chat_template_kwargs: { enable_thinking: false },
        }),
      });
      const body = await readBody(response);
      if (!response.ok) throw refusal(response);
      return readCompletion(body);
    } catch (error) {
      if (error instanceof ModelError) throw error;
      throw signal.aborted ? new ModelError('timeout') : new ModelError('unreachable', 0);
    }
  };

  return async (question, signal) => {
    for (const pauseMs of RETRY_PAUSES_MS) {
      try {
        return await askOnce(question, signal);
      } catch (error) {
        if (!(error instanceof ModelError) || error.retryAfterMs === undefined) throw error;
        await sleep(Math.max(pauseMs, error.retryAfterMs), null, { signal }).catch(() => {
          throw error;
        });
      }
    }
    return askOnce(question, signal);
  };
}
