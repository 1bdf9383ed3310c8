import { loginInputSchema, type LoginInput } from '@fillway/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import type { SignInOutcome } from '../services/types';
import { useServices } from './useServices';

type SignInMethod = 'password' | 'sso';
type SignInFailure = Exclude<SignInOutcome, 'signed_in' | 'cancelled'>;

interface SignInForm {
  control: Control<LoginInput>;
  failure: SignInFailure | null;
  pendingMethod: SignInMethod | null;
  submitPassword: () => Promise<void>;
  submitSso: () => Promise<void>;
}

export function useSignInForm(): SignInForm {
  const { session } = useServices();
  const form = useForm({
    resolver: zodResolver(loginInputSchema),
    defaultValues: { email: '', password: '' },
  });
  const [failure, setFailure] = useState<SignInFailure | null>(null);
  const [pendingMethod, setPendingMethod] = useState<SignInMethod | null>(null);

  async function trackAttempt(method: SignInMethod, attempt: Promise<SignInOutcome>): Promise<void> {
    setFailure(null);
    setPendingMethod(method);
    const outcome = await attempt;
    setPendingMethod(null);
    if (outcome !== 'signed_in' && outcome !== 'cancelled') setFailure(outcome);
  }

  async function submitSso(): Promise<void> {
    form.clearErrors('password');
    if (!(await form.trigger('email'))) return;
    const email = loginInputSchema.shape.email.parse(form.getValues('email'));
    await trackAttempt('sso', session.signInWithSso(email));
  }

  const submitPassword = form.handleSubmit((input) => trackAttempt('password', session.signIn(input)));
  return { control: form.control, failure, pendingMethod, submitPassword, submitSso };
}
