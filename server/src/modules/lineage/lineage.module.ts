import type { AreaModule } from '../area';
import { LineageController } from './lineage.controller';
import { LineageRepository } from './lineage.repository';
import { LineageService } from './lineage.service';

export const lineageModule: AreaModule = {
  create: (context) => ({
    controllers: [
      new LineageController(new LineageService(new LineageRepository(context.database), context)),
    ],
  }),
};
