import type { Lineage } from '@companion/core/model/lineage';

import { embeddedCopyStamp } from '../../database/embedded';
import type { AreaContext } from '../context';
import type { LineageRepository } from './lineage.repository';

/** Tells phones of a restore with no step for an operator to forget. */
export class LineageService {
  constructor(
    private readonly lineages: LineageRepository,
    private readonly context: Pick<AreaContext, 'config' | 'signer'>,
  ) {}

  /** Asked afresh each time, since a database can fail over under a running server. */
  async current(): Promise<Lineage> {
    const { config, signer } = this.context;
    const marks = [
      await this.lineages.identity(),
      config.databaseUrl ? null : await embeddedCopyStamp(config.dataDir),
      config.settings.text('RESTORE_LABEL'),
    ];
    return { lineage: signer.hash('lineage', JSON.stringify(marks)) };
  }
}
