import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

// Written from the documented behaviour of llama.cpp, Ollama and vLLM. It runs no model.

interface Reaction {
  status?: number;
  headers?: Record<string, string>;
  body?: unknown;
  hang?: boolean;
  stall?: boolean;
  drop?: boolean;
  before?: () => Promise<unknown>;
}
interface Asked {
  response_format: { json_schema: { name: string } };
}

export const completion = (content: string | null, finishReason = 'stop', extra = {}) => ({
  body: {
    id: 'chatcmpl-1',
    object: 'chat.completion',
    choices: [
      { index: 0, finish_reason: finishReason, message: { role: 'assistant', content, ...extra } },
    ],
  },
});
export const says = (value: unknown) => completion(JSON.stringify(value));
export const fails = (status: number, headers = {}) => ({
  status,
  headers,
  body: { error: { code: status, message: 'Loading model', type: 'unavailable_error' } },
});
export const HANGS = { hang: true };
export const STALLS_MID_BODY = { stall: true };
export const DROPS = { drop: true };

/** A response that waits for `release`. `asked` settles when its request has arrived. */
export function held(reaction: Reaction) {
  let arrive = (): void => {};
  let release = (): void => {};
  const asked = new Promise<void>((resolve) => (arrive = resolve));
  const released = new Promise<void>((resolve) => (release = resolve));
  const before = (): Promise<void> => {
    arrive();
    return released;
  };
  return { ...reaction, before, asked, release };
}

/** `plan` lists the responses for each schema name. The last of a list repeats. */
export async function startMockModel(plan: Record<string, Reaction[]>) {
  const requests: { name: string; body: Asked; path?: string; headers: object }[] = [];
  const server = createServer(async (request, response) => {
    const body = (await json(request).catch(() => null)) as Asked | null;
    if (!body) return;
    const name = body.response_format.json_schema.name;
    const earlier = requests.filter((seen) => seen.name === name).length;
    requests.push({ name, body, path: request.url, headers: request.headers });
    const step: Reaction = plan[name]?.[earlier] ?? plan[name]?.at(-1) ?? fails(404);
    await step.before?.();
    if (step.hang) return;
    if (step.drop) return void request.socket.destroy();
    response.writeHead(step.status ?? 200, { 'content-type': 'application/json', ...step.headers });
    if (step.stall) return void response.write('{"choices":');
    response.end(typeof step.body === 'string' ? step.body : JSON.stringify(step.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    requests,
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
