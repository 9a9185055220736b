import type { Request, Response } from 'express';
import { createParamDecorator, type Action } from 'routing-controllers';

import type { Member, SignInService } from '../modules/auth/signIn.service';
import { ApiError, notSignedIn } from '../utils/apiError';

export function bearerToken(request: Request): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

/** Backs `@Authorized()` and `@Authorized('moderator')`. It throws, as `false` would give a 403. */
export function checkMember(
  signIns: SignInService,
): (action: Action, roles: string[]) => Promise<boolean> {
  return async ({ request, response }, roles) => {
    const member = await signIns.authenticate(bearerToken(request));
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
