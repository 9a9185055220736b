import { useState, type ReactElement } from 'react';

import { SignInFrame } from '@/components/account/SignInFrame';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { TextButton } from '@/components/ui/TextButton';
import { useEmailSignIn } from '@/hooks/account/useEmailSignIn';
import { goBack } from '@/lib/navigation';

export default function SignInRoute(): ReactElement {
  const { sentTo, problem, sending, verifying, sendCode, verify, startOver } = useEmailSignIn();
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');

  if (sentTo === null) {
    return (
      <SignInFrame title="Sign in" onBack={goBack}>
        <Card className="bg-sheet">
          <Field
            key="email"
            label="Email address"
            hint="We will send a code. The email says nothing about what this app is for."
            value={email}
            onChangeText={setEmail}
            onSubmitEditing={() => sendCode(email)}
            problem={problem}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            autoFocus
          />
        </Card>
        <Button label="Send me a code" busy={sending} onPress={() => sendCode(email)} />
      </SignInFrame>
    );
  }
  return (
    <SignInFrame title="Your code" onBack={startOver}>
      <Card className="bg-sheet">
        <Field
          key="code"
          label="Sign-in code"
          hint={`We sent it to ${sentTo}.`}
          value={code}
          onChangeText={setCode}
          onSubmitEditing={() => verify(code)}
          problem={problem}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          className="text-2xl tracking-widest"
        />
      </Card>
      <Button label="Sign in" busy={verifying} onPress={() => verify(code)} />
      <TextButton
        tone="onChrome"
        label={sending ? 'Sending…' : 'Send a new code'}
        disabled={sending}
        onPress={() => sendCode(sentTo)}
      />
    </SignInFrame>
  );
}
