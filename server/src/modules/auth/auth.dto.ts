import { SIGN_IN_CODE_LENGTH } from '@companion/core/model/limits';
import type { ProviderProof } from '@companion/core/model/providers';
import { isEmail, isSignInCode, normalizeCode, normalizeEmail } from '@companion/core/rules/signIn';

import { IsText, MayBeAbsent, Satisfies, Tidied } from '../../middlewares/fieldRules';

const TOKEN_LENGTH = 1024;
const IDENTITY_TOKEN_LENGTH = 8192;
/** Invisible characters would make a look-alike account, and can drive a terminal. */
const INVISIBLE = /\p{C}/u;

export class CodeRequestDto {
  @Tidied(normalizeEmail)
  @Satisfies(
    (value) => typeof value === 'string' && isEmail(value) && !INVISIBLE.test(value),
    'must be an email address',
  )
  email!: string;
}

export class CodeAnswerDto extends CodeRequestDto {
  @Tidied(normalizeCode)
  @Satisfies(
    (value) => typeof value === 'string' && isSignInCode(value),
    `must be text of ${SIGN_IN_CODE_LENGTH} digits`,
  )
  code!: string;
}

export class RefreshTokenDto {
  @IsText(TOKEN_LENGTH, 1) refreshToken!: string;
}

export class ProviderProofDto implements ProviderProof {
  @IsText(IDENTITY_TOKEN_LENGTH, 1) identityToken!: string;
  @IsText(TOKEN_LENGTH, 1) nonce!: string;
  @MayBeAbsent() @IsText(TOKEN_LENGTH, 1) authorizationCode?: string;
}
