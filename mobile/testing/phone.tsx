import { router, type Href } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import path from 'node:path';

import { services } from '@/services';
import type { ApiRequest } from '@/services/remote/transport';
import { FakeServer } from '@/services/testing/fakeServer';

// The router's library puts back the stock mock, which lacks this.
Object.assign(require('react-native-reanimated'), { useReducedMotion: () => false });
jest.mock('@/hooks/ui/useAppFonts', () => ({ useAppFonts: () => true }));
jest.mock('@/services/remote/transport', () => ({
  createTransport: () => async (request: ApiRequest) => mockAnswer(request),
}));

/** Taken from here, so that it is made after the transport is replaced. */
export { services };
export const server = new FakeServer();
/** Replies that the fake server lacks, by how "METHOD /path" begins. The longest match answers. */
export const replies: Record<string, (request: ApiRequest) => unknown> = {};

function mockAnswer(request: ApiRequest): unknown {
  const [known] = Object.keys(replies)
    .filter((start) => `${request.method} ${request.path}`.startsWith(start))
    .sort((a, b) => b.length - a.length);
  return known ? replies[known](request) : structuredClone(server.answer(request));
}

/** A socket that never connects. */
globalThis.WebSocket = class {
  close(): void {}
} as unknown as typeof WebSocket;

/** Lets deferred drawing, and what it leads to, run. */
export async function settle(): Promise<void> {
  for (let round = 0; round < 4; round += 1) await act(() => jest.advanceTimersByTimeAsync(50));
}

/** Draws the app's real routes, for a member who is signed in unless `name` is null. */
export async function launch(name: string | null): Promise<void> {
  renderRouter(path.join(__dirname, '../src/app'));
  await settle();
  await act(() => services.auth.signOut());
  if (name) await act(() => services.auth.verifyCode(`${name}@example.com`, '123456'));
  await settle();
}

export async function open(href: Href): Promise<void> {
  act(() => router.push(href));
  await settle();
}

/** Text outside a `Text`, which a browser draws and a phone throws on. */
export function bareText(node = screen.toJSON(), parent = ''): string[] {
  if (node === null) return [];
  if (typeof node === 'string') return /Text|TSpan/.test(parent) ? [] : [`"${node}" in ${parent}`];
  if (Array.isArray(node)) return node.flatMap((child) => bareText(child, parent));
  return bareText(node.children, node.type);
}
