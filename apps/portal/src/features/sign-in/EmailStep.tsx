import type { SignInForm } from '@daily-routine/client/session/use-sign-in-form';
import { Button, Stack, Text, TextInput, Title } from '@mantine/core';
import type { ReactElement } from 'react';

export function EmailStep({ form }: { form: SignInForm }): ReactElement {
  return (
    <form
      noValidate
      onSubmit={(event) => {
        event.preventDefault();
        form.submitEmail();
      }}
    >
      <Stack gap="xl">
        <div>
          <Title order={1}>Sign in</Title>
          <Text c="dimmed" mt="sm">
            Use the email address from your invitation. We will send you a code.
          </Text>
        </div>
        <TextInput
          label="Email address"
          type="email"
          name="email"
          autoComplete="email"
          autoCapitalize="none"
          autoFocus
          value={form.email}
          error={form.errorMessage}
          errorProps={{ role: 'alert' }}
          onChange={(event) => form.changeEmail(event.currentTarget.value)}
        />
        <Button type="submit" loading={form.isBusy}>
          Send me a code
        </Button>
        <Text size="sm" c="dimmed">
          No invitation? Your support organisation sets up each account.
        </Text>
      </Stack>
    </form>
  );
}
