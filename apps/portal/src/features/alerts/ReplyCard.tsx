import { useAlertReply } from '@daily-routine/client/alerts/use-alert-reply';
import { useChildName } from '@daily-routine/client/household/hooks';
import type { Alert } from '@daily-routine/domain/alerts/schemas';
import { Button, Menu, Stack, Textarea } from '@mantine/core';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Icon } from '../../components/Icon';
import { PictureTile } from '../../components/PictureTile';
import { SectionCard } from '../../components/SectionCard';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { showSuccessToast } from '../../components/toasts';

const optionProps = { variant: 'light', justify: 'flex-start', mih: 52 } as const;

export function ReplyCard({ alert }: { alert: Alert }): ReactElement {
  const childName = useChildName();
  const { presetOptions, placeOptions, form, sendReply, submitForm, isSending, errorMessage } =
    useAlertReply(alert, () => showSuccessToast(`Reply sent to ${childName}`));
  const { errors, isDirty } = form.formState;

  return (
    <SectionCard
      title={`Reply to ${childName}`}
      description={`It shows on ${childName}'s phone, which can read it aloud.`}
    >
      <Stack gap="sm">
        {errorMessage !== null && (
          <Banner tone="urgent" title="Your reply was not sent">
            {errorMessage}
          </Banner>
        )}
        {presetOptions.map(({ choice, text, icon, isLatestReply }) => (
          <Button
            key={choice.kind}
            {...optionProps}
            disabled={isSending}
            leftSection={
              isLatestReply ? (
                <Icon name="check-circle" weight="fill" size={22} />
              ) : (
                <Icon name={icon} size={22} />
              )
            }
            onClick={() => sendReply(choice)}
          >
            {text}
          </Button>
        ))}
        {placeOptions.length > 0 && (
          <Menu position="bottom-start" width="target">
            <Menu.Target>
              <Button
                {...optionProps}
                disabled={isSending}
                leftSection={<Icon name="map-pin" size={22} />}
                rightSection={<Icon name="caret-down" size={16} />}
              >
                Go to another place
              </Button>
            </Menu.Target>
            <Menu.Dropdown mah={320} style={{ overflowY: 'auto' }}>
              {placeOptions.map(({ choice, placeId, text, picture }) => (
                <Menu.Item
                  key={placeId}
                  leftSection={<PictureTile picture={picture} size={32} />}
                  onClick={() => sendReply(choice)}
                >
                  {text}
                </Menu.Item>
              ))}
            </Menu.Dropdown>
          </Menu>
        )}
        <form noValidate onSubmit={submitForm}>
          <Stack gap="sm" mt="sm" align="flex-end">
            <Textarea
              label="Write your own reply"
              w="100%"
              autosize
              minRows={2}
              error={errors.text?.message}
              {...form.register('text')}
            />
            <Button
              type="submit"
              variant="default"
              loading={isSending}
              leftSection={<Icon name="paper-plane-right" />}
            >
              Send reply
            </Button>
          </Stack>
        </form>
      </Stack>
      {isDirty && <UnsavedChangesGuard />}
    </SectionCard>
  );
}
