import type { Request } from 'express';
import { JsonController, Post, Req } from 'routing-controllers';

import type { SignInResult, TokenPair } from '@companion/core/model/account';

import { ValidBody } from '../../middlewares/input';
import { networkOf } from '../../middlewares/requestLimits';
import { CodeAnswerDto, CodeRequestDto, RefreshTokenDto } from './auth.dto';
import type { EmailCodeService } from './emailCode.service';
import type { SignInService } from './signIn.service';

@JsonController('/auth')
export class SignInController {
  constructor(
    private readonly emailCodes: EmailCodeService,
    private readonly signIns: SignInService,
  ) {}

  @Post('/email/request')
  requestCode(
    @ValidBody(CodeRequestDto) body: CodeRequestDto,
    @Req() request: Request,
  ): Promise<void> {
    return this.emailCodes.request(body.email, networkOf(request));
  }

  @Post('/email/verify')
  verifyCode(
    @ValidBody(CodeAnswerDto) body: CodeAnswerDto,
    @Req() request: Request,
  ): Promise<SignInResult> {
    return this.emailCodes.verify(body.email, body.code, networkOf(request));
  }

  @Post('/refresh')
  refresh(@ValidBody(RefreshTokenDto) body: RefreshTokenDto): Promise<TokenPair> {
    return this.signIns.refresh(body.refreshToken);
  }

  @Post('/sign-out')
  signOut(@ValidBody(RefreshTokenDto) body: RefreshTokenDto): Promise<void> {
    return this.signIns.end(body.refreshToken);
  }
}
