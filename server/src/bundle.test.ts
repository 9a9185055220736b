import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { connect } from './modules/coach/testing/socketClient';
import { startMockSmtp } from './services/mail/testing/mockSmtpServer';
import { says, startMockModel } from './services/model/testing/mockModelServer';
import { newEmail, signInAt } from './testing/apiClient';
import { newRecordPath, pullAll, SAMPLES } from './testing/sampleRecords';
import { spawnServer } from './testing/serverProcess';
import { createStorage, POSTGRES_URL } from './testing/storage';

/** What `npm run bundle` made, in a folder outside the checkout. */
const BUNDLE = process.env.TEST_BUNDLE_DIR;
const WORDS = 'That sounds hard. What happened?';

(BUNDLE && POSTGRES_URL ? describe : describe.skip)('the bundle, in production', () => {
  let storage, smtp, model, env, server, member;

  beforeAll(async () => {
    [storage, smtp, model] = await Promise.all([
      createStorage(),
      startMockSmtp(),
      startMockModel({
        risk_verdict: [says({ risk: 'none' })],
        coach_reply: [says({ reply: WORDS, suggestions: [], tool: 'none' })],
      }),
    ]);
    env = {
      NODE_ENV: 'production',
      DATABASE_URL: storage.env.DATABASE_URL,
      SMTP_URL: smtp.url,
      MAIL_FROM: 'Companion <hi@example.org>',
      MODEL_URL: model.url,
      SIGNING_SECRET: randomBytes(32).toString('base64'),
    };
    server = spawnServer(env, BUNDLE);
    member = await signInAt(await server.ready(), newEmail(), smtp.codeFor);
  });
  afterAll(async () => {
    await server.kill('SIGKILL');
    await Promise.all([storage.remove(), smtp.stop(), model.close()]);
  });

  test('holds the server’s libraries, and not the phone’s or the tests’', () => {
    const names = ['pg', 'tsx', 'jest', 'expo', 'react-native'];
    expect(names.filter((name) => existsSync(path.join(BUNDLE, 'node_modules', name)))).toEqual([
      'pg',
    ]);
  });

  test('serves the web app and its script', async () => {
    const page = await fetch(`${member.url}/coach`, { headers: { accept: 'text/html' } });
    expect(page.headers.get('strict-transport-security')).toContain('max-age');
    const [, script] = /<script src="([^"]+)"/.exec(await page.text());
    const response = await fetch(new URL(script, member.url));
    expect(response.headers.get('content-type')).toContain('javascript');
    expect((await response.text()).length).toBeGreaterThan(0);
  });

  test('keeps records, coaches through the model, and sells nothing for free', async () => {
    expect((await member.get('/health')).data).toEqual({ status: 'ready' });
    const { data } = await member.put(newRecordPath(), SAMPLES.reflection);
    expect((await pullAll(member)).records).toEqual([data]);
    const chat = await connect(member);
    expect(await chat.say('I feel like bingeing')).toMatchObject({ text: WORDS });
    expect((await chat.say('I want to kill myself')).riskKind).toBe('suicide');
    const purchase = await member.post('/billing/local/purchase', { productId: 'local.yearly' });
    expect(purchase.status).toBe(404);
  });

  test('runs the operator command', async () => {
    const command = ['server/dist/operator.js', 'moderator', 'add', member.email];
    await promisify(execFile)(process.execPath, command, { cwd: BUNDLE, env });
    expect((await member.get('/account')).data.user.role).toBe('moderator');
  });

  test('stops cleanly, having logged no error or address and written no files', async () => {
    const { code, output } = await server.kill('SIGTERM');
    expect(code).toBe(0);
    expect(output).not.toContain(member.email);
    expect(output).not.toContain('"level":50');
    expect(existsSync(path.join(BUNDLE, '.data'))).toBe(false);
  });
});
