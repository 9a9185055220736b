import { CreateCoach1799200000007 } from '../../migrations/1799200000007-CreateCoach';
import { createCoach, type CoachOptions } from '../../services/coach/createCoach';
import type { AreaModule } from '../area';
import { CoachController } from './coach.controller';
import { CoachSocket } from './coach.socket';
import { ExchangeRepository } from './exchange.repository';
import { HistoryService } from './history.service';
import { ReplyService } from './reply.service';
import { gateFor } from './testMode';

export const createCoachModule = (options: Pick<CoachOptions, 'budgetMs'>): AreaModule => ({
  migrations: [CreateCoach1799200000007],
  create(context) {
    const { clock, config, database, logger, signIns } = context;
    const coach = createCoach(config.model, {
      ...options,
      now: clock,
      onTrouble: (trouble) => logger.warn(trouble, 'The model service gave no usable answer'),
    });
    const exchanges = new ExchangeRepository(database);
    const history = new HistoryService(exchanges, clock);
    const replies = new ReplyService(exchanges, coach, context);
    const socket = new CoachSocket({
      logger,
      signIns,
      replies,
      gate: gateFor(config.coachTestMode),
    });
    return {
      controllers: [new CoachController(history, replies)],
      socket,
      stop: () => socket.stop(),
      exportFor: (userId) => history.export(userId),
    };
  },
});

export const coachModule = createCoachModule({});
