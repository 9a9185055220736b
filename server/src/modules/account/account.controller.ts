import { Authorized, Delete, Get, JsonController, Patch, Post, Put } from 'routing-controllers';

import type { Account } from '@companion/core/model/account';

import { ValidBody } from '../../middlewares/input';
import { CurrentMember } from '../../middlewares/member';
import type { Member } from '../auth/signIn.service';
import { CrisisFlagDto, ProfileChangeDto, PushTokenDto } from './account.dto';
import type { AccountService } from './account.service';
import type { PersonalDataService } from './personalData.service';
import type { PushTokenService } from './pushToken.service';

@Authorized()
@JsonController('/account')
export class AccountController {
  constructor(
    private readonly accounts: AccountService,
    private readonly personalData: PersonalDataService,
    private readonly pushTokens: PushTokenService,
  ) {}

  @Get()
  read(@CurrentMember() member: Member): Promise<Account> {
    return this.accounts.get(member.id);
  }

  @Patch()
  async change(
    @CurrentMember() member: Member,
    @ValidBody(ProfileChangeDto) change: ProfileChangeDto,
  ): Promise<Account> {
    await this.accounts.changeProfile(member.id, change);
    return this.accounts.get(member.id);
  }

  @Post('/crisis-flag')
  async raiseCrisisFlag(
    @CurrentMember() member: Member,
    @ValidBody(CrisisFlagDto) body: CrisisFlagDto,
  ): Promise<Account> {
    await this.accounts.raiseCrisisFlag(member.id, Date.parse(body.raisedAt));
    return this.accounts.get(member.id);
  }

  @Put('/push-token')
  savePushToken(
    @CurrentMember() member: Member,
    @ValidBody(PushTokenDto) body: PushTokenDto,
  ): Promise<void> {
    return this.pushTokens.register(member.id, body.token, body.platform);
  }

  @Get('/export')
  export(@CurrentMember() member: Member): Promise<Record<string, unknown>> {
    return this.personalData.export(member.id);
  }

  @Delete()
  erase(@CurrentMember() member: Member): Promise<void> {
    return this.personalData.erase(member.id);
  }
}
