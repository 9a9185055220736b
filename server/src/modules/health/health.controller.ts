import { Get, JsonController } from 'routing-controllers';

@JsonController()
export class ReadinessController {
  constructor(private readonly reachDatabase: () => Promise<unknown>) {}

  @Get('/health')
  async health(): Promise<{ status: 'ready' }> {
    await this.reachDatabase();
    return { status: 'ready' };
  }
}
