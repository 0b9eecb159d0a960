import { signInCodeSchema } from '@daily-routine/domain/accounts/schemas';
import { addMilliseconds, SECOND_MS } from '@daily-routine/domain/common/dates';
import { emailSchema } from '@daily-routine/domain/common/schemas';
import { useState } from 'react';
import * as v from 'valibot';
import { ApiError } from '../api/errors';
import { useClient } from '../client-context';
import { useSecondsUntil } from '../time/hooks';
import { sessionMessages, signInErrorMessages } from './messages';
import type { SignInMethod } from './session';

const RESEND_DELAY_MS = 30 * SECOND_MS;

export interface SignInForm {
  step: 'email' | 'code';
  email: string;
  code: string;
  errorMessage: string | null;
  isBusy: boolean;
  isCodeResent: boolean;
  /** 0 when `resendCode` is available. */
  secondsUntilResend: number;
  changeEmail(email: string): void;
  /** Submits as soon as `code` is complete, whether it was typed, pasted or autofilled. */
  changeCode(code: string): void;
  submitEmail(): void;
  submitCode(): void;
  resendCode(): void;
  returnToEmail(): void;
}

/** With `parent_code`, `email` is the parent's address and no email is sent. */
export function useSignInForm(method: SignInMethod = 'email_code'): SignInForm {
  const { session, clock } = useClient();
  const [step, setStep] = useState<SignInForm['step']>('email');
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  const [isCodeResent, setIsCodeResent] = useState(false);
  const [resendAvailableAt, setResendAvailableAt] = useState<string | null>(null);

  async function submitValue(
    schema: v.GenericSchema<string>,
    text: string,
    send: (value: string) => Promise<void>,
  ): Promise<void> {
    if (isBusy) {
      return;
    }
    const result = v.safeParse(schema, text);
    setErrorMessage(result.issues?.[0].message ?? null);
    if (!result.success) {
      return;
    }
    setIsBusy(true);
    setIsCodeResent(false);
    try {
      await send(result.output);
    } catch (error) {
      const message = error instanceof ApiError ? signInErrorMessages[error.code] : undefined;
      setErrorMessage(message ?? sessionMessages.unreachable);
    } finally {
      setIsBusy(false);
    }
  }

  function requestCode(): void {
    void submitValue(emailSchema, email, async (address) => {
      if (method === 'email_code') {
        await session.requestCode(address);
      }
      setEmail(address);
      setCode('');
      setIsCodeResent(step === 'code');
      setResendAvailableAt(addMilliseconds(clock.getNow(), RESEND_DELAY_MS));
      setStep('code');
    });
  }

  function signIn(text: string): void {
    void submitValue(signInCodeSchema, text, (digits) => session.signIn(method, email, digits));
  }

  return {
    step,
    email,
    code,
    errorMessage,
    isBusy,
    isCodeResent,
    secondsUntilResend: useSecondsUntil(resendAvailableAt),
    submitEmail: requestCode,
    resendCode: requestCode,
    submitCode: () => signIn(code),
    changeEmail(text) {
      setEmail(text);
      setErrorMessage(null);
    },
    changeCode(text) {
      setCode(text);
      setErrorMessage(null);
      if (v.is(signInCodeSchema, text)) {
        signIn(text);
      }
    },
    returnToEmail() {
      setStep('email');
      setErrorMessage(null);
    },
  };
}
