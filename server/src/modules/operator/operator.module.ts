import { repeat } from '../../utils/repeat';
import type { AreaModule } from '../area';
import { Mailbox, POLL_MS } from './mailbox';
import { OperatorService } from './operator.service';

/** Runs the operator's commands while this server holds the embedded database. It has no route. */
export const operatorModule: AreaModule = {
  create(context) {
    const { config, logger } = context;
    if (config.databaseUrl) return {};
    const mailbox = new Mailbox(config.dataDir);
    const operator = new OperatorService(context);
    const answer = (): Promise<void> => mailbox.answerAll((command) => operator.run(command));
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
