import { formatCountdown } from '@daily-routine/client/format/dates';
import type { SignInForm } from '@daily-routine/client/session/use-sign-in-form';
import { Button, Group, Stack, Text, TextInput, Title } from '@mantine/core';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import classes from './SignInPage.module.css';

export function CodeStep({ form }: { form: SignInForm }): ReactElement {
  return (
    <form
      noValidate
      onSubmit={(event) => {
        event.preventDefault();
        form.submitCode();
      }}
    >
      <Stack gap="xl">
        <div>
          <Title order={1}>Check your email</Title>
          <Text c="dimmed" mt="sm">
            If{' '}
            <Text span c="bright" fw={500}>
              {form.email}
            </Text>{' '}
            has an account, a code is on its way. It works for 10 minutes.
          </Text>
        </div>
        {form.isCodeResent && <Banner icon="envelope-simple" title="A new code is on its way." />}
        <TextInput
          label="6-digit code"
          name="code"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          classNames={{ input: classes.codeInput }}
          value={form.code}
          error={form.errorMessage}
          errorProps={{ role: 'alert' }}
          onChange={(event) => form.changeCode(event.currentTarget.value)}
        />
        <Button type="submit" loading={form.isBusy}>
          Sign in
        </Button>
        <Group justify="space-between" gap={0} mx={-14}>
          <Button variant="subtle" size="sm" onClick={form.returnToEmail}>
            Change email
          </Button>
          {form.secondsUntilResend > 0 ? (
            <Text size="sm" c="dimmed" px={14}>
              New code in {formatCountdown(form.secondsUntilResend)}
            </Text>
          ) : (
            <Button variant="subtle" size="sm" onClick={form.resendCode}>
              Send a new code
            </Button>
          )}
        </Group>
      </Stack>
    </form>
  );
}
