import { useFormatters } from '@daily-routine/client/format/use-formatters';
import { useChildName, useHouseholdState } from '@daily-routine/client/household/hooks';
import { formatTimeZone, settingsMessages } from '@daily-routine/client/settings/messages';
import { useRegionForm } from '@daily-routine/client/settings/use-region-form';
import { useNow } from '@daily-routine/client/time/hooks';
import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { getCountryName } from '../../components/country-names';
import { CountrySelect } from '../../components/CountrySelect';
import { FormDialog } from '../../components/FormDialog';
import { IconTile } from '../../components/IconTile';
import { ListRow, RowList } from '../../components/ListRow';
import { SectionCard } from '../../components/SectionCard';
import { TimeZoneSelect } from '../../components/TimeZoneSelect';
import { createSuccessHandler } from '../../components/toasts';

const messages = settingsMessages.region;

function RegionDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { form, submitForm, ...status } = useRegionForm(createSuccessHandler(onClose));
  const country = useController({ control: form.control, name: 'countryCode' });
  const timeZone = useController({ control: form.control, name: 'timeZone' });
  const childName = useChildName();

  return (
    <FormDialog {...status} title={messages.title} onSubmit={submitForm} onClose={onClose}>
      <CountrySelect
        {...country.field}
        description={messages.countryHint}
        error={country.fieldState.error?.message}
        data-autofocus
      />
      <TimeZoneSelect
        {...timeZone.field}
        description={messages.getTimeZoneHint(childName)}
        error={timeZone.fieldState.error?.message}
      />
    </FormDialog>
  );
}

export function RegionSection(): ReactElement {
  const { countryCode, timeZone } = useHouseholdState().household;
  const localTime = useFormatters().formatTimeOf(useNow());
  const [isDialogOpen, dialog] = useDisclosure();

  return (
    <SectionCard title={messages.title}>
      <RowList>
        <ListRow
          leading={<IconTile name="globe" tint="blue" />}
          title={getCountryName(countryCode)}
          subtitle={`${formatTimeZone(timeZone)}, where it is ${localTime}`}
          trailing={
            <Button
              variant="light"
              size="sm"
              aria-label="Change country or time zone"
              onClick={dialog.open}
            >
              Change
            </Button>
          }
        />
      </RowList>
      {isDialogOpen && <RegionDialog onClose={dialog.close} />}
    </SectionCard>
  );
}
