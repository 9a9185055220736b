import { Authorized, JsonController, Post } from 'routing-controllers';

import type { Account } from '@companion/core/model/account';

import { ValidBody } from '../../middlewares/input';
import { CurrentMember } from '../../middlewares/member';
import type { Member } from '../auth/signIn.service';
import { AppleNotificationDto, StorePurchaseDto } from './billing.dto';
import type { StoreBillingService } from './storeBilling.service';

@JsonController('/billing')
export class StoreBillingController {
  constructor(private readonly billing: StoreBillingService) {}

  @Authorized()
  @Post('/store/verify')
  verify(
    @CurrentMember() member: Member,
    @ValidBody(StorePurchaseDto) purchase: StorePurchaseDto,
  ): Promise<Account> {
    return this.billing.verify(member.id, purchase);
  }

  @Post('/apple/notifications')
  hearFromApple(@ValidBody(AppleNotificationDto) body: AppleNotificationDto): Promise<void> {
    return this.billing.hearFromApple(body.signedPayload);
  }
}
