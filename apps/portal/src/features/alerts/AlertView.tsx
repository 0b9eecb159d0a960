import { alertMessages } from '@daily-routine/client/alerts/messages';
import { type AlertDetails, useAlertDetails } from '@daily-routine/client/alerts/use-alert-details';
import { useChildName, useHouseholdState } from '@daily-routine/client/household/hooks';
import type { Alert } from '@daily-routine/domain/alerts/schemas';
import { canReplyTo, needsAttention } from '@daily-routine/domain/alerts/selectors';
import { formatPhoneNumber } from '@daily-routine/domain/contacts/phone-numbers';
import { Button, Text, Timeline } from '@mantine/core';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { Banner } from '../../components/Banner';
import { Icon } from '../../components/Icon';
import { PageHeader } from '../../components/PageHeader';
import { SectionCard } from '../../components/SectionCard';
import { AcknowledgeButton } from './AcknowledgeButton';
import classes from './Alerts.module.css';
import { LocationCard } from './LocationCard';
import { ReplyCard } from './ReplyCard';

const callButtonClassNames = { root: classes.callButton, label: classes.callButtonLabel };

function CallChildButton(): ReactElement {
  const { childPhone, countryCode } = useHouseholdState().household;
  const childName = useChildName();
  if (childPhone === null) {
    return (
      <Button
        component={Link}
        to="/settings"
        classNames={callButtonClassNames}
        variant="default"
        leftSection={<Icon name="phone" />}
      >
        {alertMessages.getAddPhoneLabel(childName)}
      </Button>
    );
  }
  // The number is shown because a computer often cannot place the call.
  return (
    <Button
      component="a"
      classNames={callButtonClassNames}
      href={`tel:${childPhone}`}
      leftSection={<Icon name="phone" weight="fill" />}
    >
      Call {childName} on {formatPhoneNumber(childPhone, countryCode).replaceAll(' ', '\u00a0')}
    </Button>
  );
}

function EventsCard({ events }: Pick<AlertDetails, 'events'>): ReactElement {
  return (
    <SectionCard title="What has happened">
      <Timeline
        active={events.length}
        bulletSize={12}
        lineWidth={2}
        role="log"
        classNames={{ itemBullet: classes.eventBullet }}
      >
        {events.map(({ timeText, text }, index) => (
          <Timeline.Item key={index} mt={index === 0 ? 'xs' : 'lg'}>
            <Text size="sm" c="dimmed" lh={1}>
              {timeText}
            </Text>
            <Text mt={2}>{text}</Text>
          </Timeline.Item>
        ))}
      </Timeline>
    </SectionCard>
  );
}

export function AlertView({ alert }: { alert: Alert }): ReactElement {
  const { title, subtitle, events } = useAlertDetails(alert);
  const childName = useChildName();
  const isWaiting = needsAttention(alert);
  return (
    <>
      <PageHeader
        title={title}
        subtitle={subtitle}
        backLink={{ to: '/alerts', label: 'Alerts' }}
        actions={
          <>
            {alert.acknowledgedAt === null && !isWaiting && (
              <AcknowledgeButton alertIds={[alert.id]} />
            )}
            <CallChildButton />
          </>
        }
      />
      {isWaiting && (
        <Banner
          tone={alert.isPractice ? 'warning' : 'urgent'}
          icon="lifebuoy"
          title="Nobody has answered yet"
          action={
            <AcknowledgeButton alertIds={[alert.id]} variant="white">
              {alertMessages.acknowledgeUrgent}
            </AcknowledgeButton>
          }
        >
          Reply, or let {childName} know that you have seen this.
        </Banner>
      )}
      <div className={classes.columns}>
        <LocationCard alert={alert} mapHeight={{ base: 220, sm: 500 }} />
        <div className={classes.column}>
          {canReplyTo(alert) && <ReplyCard alert={alert} />}
          <EventsCard events={events} />
        </div>
      </div>
    </>
  );
}
