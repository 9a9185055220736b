import type { RequestHandler, Response } from 'express';
import { createParamDecorator, type Action } from 'routing-controllers';

import type { Member, SignInService } from '../modules/auth/signIn.service';
import type { AccessClaims, TokenService } from '../modules/auth/token.service';
import { ApiError, notSignedIn } from '../utils/apiError';

/** Checks the bearer token's signature, once for the flood limit and `@Authorized()` both. */
export function readClaims(tokens: TokenService): RequestHandler {
  return (request, response, next) => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    response.locals.claims = token ? tokens.readAccess(token) : null;
    next();
  };
}

export function claimsOf(response: Response): AccessClaims | null {
  return response.locals.claims;
}

/** Backs `@Authorized()` and `@Authorized('moderator')`. It throws, as `false` would give a 403. */
export function checkMember(
  signIns: SignInService,
): (action: Action, roles: string[]) => Promise<boolean> {
  return async ({ response }, roles) => {
    const member = await signIns.confirm(claimsOf(response));
    if (!member) throw notSignedIn();
    if (roles.length > 0 && !roles.includes(member.role)) {
      throw new ApiError('forbidden', 'This is not open to your account.');
    }
    (response as Response).locals.member = member;
    return true;
  };
}

/** The caller of a route that is marked `@Authorized()`. */
export function CurrentMember(): ReturnType<typeof createParamDecorator> {
  return createParamDecorator({
    value({ response }) {
      const member: Member | undefined = (response as Response).locals.member;
      if (!member) throw notSignedIn();
      return member;
    },
  });
}
