import { Get, JsonController } from 'routing-controllers';

import type { Lineage } from '@companion/core/model/lineage';

import type { LineageService } from './lineage.service';

/** Open, because a restore can lose the very sign-in that would ask. */
@JsonController()
export class LineageController {
  constructor(private readonly lineages: LineageService) {}

  @Get('/lineage')
  current(): Promise<Lineage> {
    return this.lineages.current();
  }
}
