import { type ReactNode, useEffect, useState } from 'react';
import { z } from 'zod';

import { Button } from '@/components/button';
import { Columns } from '@/components/columns';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { toast } from '@/components/toast';
import { useSinglePress } from '@/components/use-single-press';
import { watchSignInLinks } from '@/lib/device/sign-in-link';
import { requestCode, signIn } from '@/lib/live/session';
import { type } from '@/lib/theme';
import type { Outcome } from '@/lib/warehouse/refusal';

/** Asks for a work e-mail, then for the one-time code. */
export function SignInForm(): ReactNode {
  const [step, setStep] = useState<'email' | 'code'>('email');
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');
  const [error, setError] = useState<string | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const [printed, setPrinted] = useState(false);
  const address = email.trim();

  useEffect(
    () =>
      watchSignInLinks(async (link) => {
        setEmail(link.email);
        setCode(link.code);
        setStep('code');
        const outcome = await signIn(link.email, link.code);
        if (!outcome.ok) setProblem(outcome.refusal.message);
      }),
    [],
  );

  function goTo(next: typeof step): void {
    setStep(next);
    setCode('');
    setError(null);
    setProblem(null);
  }

  function hasAddress(): boolean {
    const valid = z.email({ pattern: z.regexes.unicodeEmail }).safeParse(address).success;
    setError(valid ? null : 'Enter your work e-mail, such as name@company.com.');
    return valid;
  }

  async function reported<T>(call: Promise<Outcome<T>>): Promise<Outcome<T>> {
    setError(null);
    setProblem(null);
    const outcome = await call;
    if (!outcome.ok) setProblem(outcome.refusal.message);
    return outcome;
  }

  async function sendCode(): Promise<void> {
    const outcome = await reported(requestCode(address));
    if (!outcome.ok) return;
    setPrinted(outcome.value.sentTo === 'console');
    if (step === 'code') toast('A new code is on its way.');
    goTo('code');
  }

  const send = useSinglePress(() => hasAddress() && sendCode());
  const verify = useSinglePress(() =>
    code.trim() ? reported(signIn(address, code.trim())) : setError('Enter the code.'),
  );

  if (step === 'email') {
    return (
      <>
        <Text center>Sign in with a one-time code sent to your work e-mail.</Text>
        <TextField
          key="email"
          label="Work e-mail"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          enterKeyHint="send"
          value={email}
          error={error}
          onChangeText={setEmail}
          onSubmitEditing={send.press}
        />
        <Notice tone="danger" message={problem} />
        <Button label="Send code" busy={send.running} onPress={send.press} />
        <Button compact kind="secondary" label="I have a code" onPress={() => hasAddress() && goTo('code')} />
      </>
    );
  }
  return (
    <>
      <Text center>
        Enter the code for <Text variant="strong">{address}</Text>. It works once, for 10 minutes.
      </Text>
      {printed && <Notice message="This server sends no mail. The code is printed on its console." />}
      <TextField
        key="code"
        label="Code"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="go"
        value={code}
        error={error}
        onChangeText={setCode}
        onSubmitEditing={verify.press}
        style={[type.codeLarge, { textAlign: 'center', letterSpacing: 4 }]}
      />
      <Notice tone="danger" message={problem} />
      <Button label="Sign in" busy={verify.running} onPress={verify.press} />
      <Columns>
        <Button compact kind="secondary" label="New code" busy={send.running} onPress={send.press} />
        <Button compact kind="secondary" label="Other e-mail" onPress={() => goTo('email')} />
      </Columns>
    </>
  );
}
