import type { Request } from 'express';
import { JsonController, Post, Req } from 'routing-controllers';

import type { SignInResult } from '@companion/core/model/account';
import type { SignInNonce } from '@companion/core/model/providers';

import { ValidBody } from '../../middlewares/input';
import { networkOf } from '../../middlewares/requestLimits';
import { ProviderProofDto } from './auth.dto';
import type { ProviderService } from './provider.service';

@JsonController('/auth')
export class ProviderController {
  constructor(private readonly providers: ProviderService) {}

  @Post('/nonce')
  nonce(): SignInNonce {
    return { nonce: this.providers.issueNonce() };
  }

  @Post('/apple')
  apple(
    @ValidBody(ProviderProofDto) proof: ProviderProofDto,
    @Req() request: Request,
  ): Promise<SignInResult> {
    return this.providers.signIn('apple', proof, networkOf(request));
  }

  @Post('/google')
  google(
    @ValidBody(ProviderProofDto) proof: ProviderProofDto,
    @Req() request: Request,
  ): Promise<SignInResult> {
    return this.providers.signIn('google', proof, networkOf(request));
  }
}
