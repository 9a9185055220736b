import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const WAIT_MS = 60_000;

/** The real server in its own process, on a fresh data folder and a free port. */
export class AppServer {
  url = '';
  readonly dataDir = mkdtempSync(join(tmpdir(), 'companion-'));
  private process?: ChildProcess;
  private printed = '';

  constructor(private readonly settings: Record<string, string> = {}) {}

  /** Only what the test sets reaches the server, never the developer's own database or mail. */
  get env(): NodeJS.ProcessEnv {
    return {
      PATH: process.env.PATH,
      TSX_TSCONFIG_PATH: 'server/tsconfig.json',
      DATA_DIR: this.dataDir,
      PORT: this.url ? new URL(this.url).port : '0',
      DATABASE_URL: '',
      SMTP_URL: '',
      MODEL_URL: '',
      ...this.settings,
    };
  }

  async start(): Promise<this> {
    this.printed = '';
    this.process = spawn(process.execPath, ['--import', 'tsx', 'server/src/server.ts'], {
      env: this.env,
    });
    for (const stream of [this.process.stdout, this.process.stderr]) {
      stream?.on('data', (chunk: Buffer) => (this.printed += chunk.toString()));
    }
    this.url = await this.takePrinted(/ready at (http\S+)/);
    return this;
  }

  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    if (this.process?.kill(signal)) await once(this.process, 'exit');
  }

  async dispose(): Promise<void> {
    await this.stop('SIGKILL');
    rmSync(this.dataDir, { recursive: true, force: true });
  }

  codeFor(email: string): Promise<string> {
    return this.takePrinted(
      new RegExp(`Sign-in code for ${email.replace(/[.+]/g, '\\$&')}: (\\d+)`),
    );
  }

  private async takePrinted(pattern: RegExp): Promise<string> {
    for (const deadline = Date.now() + WAIT_MS; Date.now() < deadline; await sleep(10)) {
      const [line, value] = pattern.exec(this.printed) ?? [];
      if (line && value) {
        this.printed = this.printed.replace(line, '');
        return value;
      }
    }
    throw new Error(`The server never printed ${pattern}:\n${this.printed}`);
  }
}
