import { SIGN_IN_CODE_LENGTH } from '@companion/core/model/limits';
import { isEmail, isSignInCode, normalizeCode, normalizeEmail } from '@companion/core/rules/signIn';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { describeFailure } from '@/lib/notify';
import { services } from '@/services';

interface EmailSignIn {
  /** The address that a code went to, or null before then. */
  sentTo: string | null;
  problem: string | null;
  sending: boolean;
  verifying: boolean;
  sendCode: (typedEmail: string) => void;
  verify: (typedCode: string) => void;
  startOver: () => void;
}

export function useEmailSignIn(): EmailSignIn {
  const [sentTo, setSentTo] = useState<string | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const reporting = {
    onMutate: () => setProblem(null),
    onError: (error: Error) => setProblem(describeFailure(error)),
  };
  const request = useMutation({
    ...reporting,
    mutationFn: (email: string) => services.auth.requestCode(email),
    onSuccess: (_nothing, email) => setSentTo(email),
  });
  const check = useMutation({
    ...reporting,
    mutationFn: ({ email, code }: { email: string; code: string }) =>
      services.auth.verifyCode(email, code),
  });

  return {
    sentTo,
    problem,
    sending: request.isPending,
    verifying: check.isPending,
    sendCode(typedEmail) {
      const email = normalizeEmail(typedEmail);
      if (email === '') setProblem('Enter your email address first.');
      else if (!isEmail(email))
        setProblem('That does not look like an email address. Check it for a typo.');
      // After going back, the code already sent to this address still works.
      else if (sentTo === null && request.isSuccess && request.variables === email)
        setSentTo(email);
      else if (!request.isPending) request.mutate(email);
    },
    verify(typedCode) {
      const code = normalizeCode(typedCode);
      if (!isSignInCode(code)) setProblem(`The code has ${SIGN_IN_CODE_LENGTH} digits.`);
      else if (sentTo && !check.isPending) check.mutate({ email: sentTo, code });
    },
    startOver() {
      setSentTo(null);
      setProblem(null);
    },
  };
}
