import { repeat } from '../../utils/repeat';
import type { AreaModule } from '../area';
import { runCommand } from './command';
import { Mailbox, POLL_MS } from './mailbox';

/** Runs the operator's commands while this server holds the embedded database. It has no route. */
export const operatorModule: AreaModule = {
  create({ config, database, logger }) {
    if (config.databaseUrl) return {};
    const mailbox = new Mailbox(config.dataDir);
    const answer = (): Promise<void> =>
      mailbox.answerAll((command) => runCommand(command, database));
    let stopAnswering: (() => Promise<void>) | undefined;
    return {
      async start() {
        await mailbox.open();
        stopAnswering = repeat(POLL_MS, answer, logger);
      },
      stop: () => stopAnswering?.(),
    };
  },
};
