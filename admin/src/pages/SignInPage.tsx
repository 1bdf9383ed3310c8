import { loginInputSchema } from '@fillway/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { MdLockOutline, MdMailOutline } from 'react-icons/md';
import { signIn } from '../api/auth';
import illustrationUrl from '../assets/route.svg';
import { Button } from '../components/Button';
import { TextField } from '../components/form/TextField';
import { Brand } from '../components/layout/Brand';
import { Notice } from '../components/Notice';
import { useFormSubmission } from '../hooks/useFormSubmission';
import '../styles/signIn.css';

export function SignInPage() {
  const form = useForm({
    resolver: zodResolver(loginInputSchema),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = useFormSubmission(form, signIn);
  const { control, formState } = form;

  return (
    <main className="sign-in">
      <title>Sign in · Fillway</title>
      <div className="sign-in-panel">
        <div className="sign-in-cover">
          <Brand />
          <img src={illustrationUrl} alt="" />
          <p className="sign-in-tagline">Empty what is full. Skip what is not.</p>
        </div>
        <form noValidate onSubmit={submitForm}>
          <div>
            <h1>Sign in</h1>
            <p className="muted">The console for supervisors</p>
          </div>
          <TextField
            control={control}
            name="email"
            label="E-mail"
            type="email"
            icon={MdMailOutline}
            autoComplete="username"
          />
          <TextField
            control={control}
            name="password"
            label="Password"
            type="password"
            icon={MdLockOutline}
            autoComplete="current-password"
          />
          {formState.errors.root && <Notice tone="red">{formState.errors.root.message}</Notice>}
          <Button type="submit" variant="primary" isBusy={formState.isSubmitting}>
            Sign in
          </Button>
          <p className="field-hint">Forgot your password? Another supervisor can reset it under People.</p>
        </form>
      </div>
    </main>
  );
}
