import { CreateRecords1799200000004 } from '../../migrations/1799200000004-CreateRecords';
import type { AreaModule } from '../area';
import { RecordsController } from './records.controller';
import { RecordsRepository } from './records.repository';
import { RecordsService } from './records.service';

export const recordsModule: AreaModule = {
  migrations: [CreateRecords1799200000004],
  create({ database, usage, clock }) {
    const records = new RecordsService(new RecordsRepository(database), usage, clock);
    return {
      controllers: [new RecordsController(records)],
      exportFor: async (userId) => ({ records: await records.allLive(userId) }),
    };
  },
};
