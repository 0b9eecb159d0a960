import { useChildName } from '@daily-routine/client/household/hooks';
import { settingsMessages } from '@daily-routine/client/settings/messages';
import { useChildCode, type DisplayedCode } from '@daily-routine/client/settings/use-child-code';
import { Button, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Dialog } from '../../components/Dialog';
import { DialogFooter } from '../../components/DialogFooter';
import { EmptyState } from '../../components/EmptyState';
import { GuideList } from '../../components/GuideList';
import { LoadingSkeleton } from '../../components/LoadingSkeleton';

const messages = settingsMessages.childCode;

function CodePanel({ codeText, expiryText, instructions }: DisplayedCode): ReactElement {
  return (
    <>
      <Stack
        align="center"
        gap={0}
        p="xl"
        bdrs="lg"
        bg={codeText === null ? 'var(--color-surface-muted)' : 'var(--color-primary-container)'}
      >
        <Text
          component="output"
          aria-label={messages.label}
          fz={44}
          lh={1.3}
          fw={600}
          lts={2}
          c={codeText === null ? 'dimmed' : 'var(--color-primary)'}
        >
          {codeText ?? '––– –––'}
        </Text>
        <Text size="sm">{expiryText}</Text>
      </Stack>
      <GuideList title="What to do" items={instructions} />
    </>
  );
}

export function ChildCodeDialog({ onClose }: { onClose: () => void }): ReactElement {
  const childName = useChildName();
  const { state, renewCode } = useChildCode();

  return (
    <Dialog title={messages.getTitle(childName)} onClose={onClose}>
      {state.status === 'loading' && <LoadingSkeleton rowCount={4} />}
      {state.status === 'ready' && <CodePanel {...state} />}
      {state.status === 'failed' && (
        <Banner tone="urgent" title={messages.loadFailed}>
          {state.errorMessage}
        </Banner>
      )}
      {state.status === 'signed_in' && (
        <EmptyState
          picture="thumbs-up"
          title={messages.getSignedInTitle(childName)}
          description={messages.signedInDescription}
        />
      )}
      <DialogFooter>
        {state.status !== 'signed_in' && (
          <Button variant="default" onClick={renewCode}>
            {messages.renew}
          </Button>
        )}
        <Button onClick={onClose} data-autofocus>
          Done
        </Button>
      </DialogFooter>
    </Dialog>
  );
}
