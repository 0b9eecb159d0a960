import { useChildName } from '@daily-routine/client/household/hooks';
import { formatTimeZone, settingsMessages } from '@daily-routine/client/settings/messages';
import { useRegionForm } from '@daily-routine/client/settings/use-region-form';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StackScreen } from '../../components/StackScreen';
import { useDiscardPrompt } from '../../components/use-discard-prompt';
import { usePlatform } from '../../platform/platform-context';
import { SaveFooter } from '../parent-mode/SaveFooter';
import { getCountryName, listCountryOptions, listTimeZoneOptions } from './region-options';
import { SearchSelectField } from './SearchSelectField';

const messages = settingsMessages.region;

export function RegionEditorScreen(): ReactElement {
  const { toast } = usePlatform();
  const childName = useChildName();
  const regionForm = useRegionForm((message) => {
    toast.show(message);
    leaveScreen();
  });
  const { discardPrompt, leaveScreen } = useDiscardPrompt(regionForm.isDirty);
  const { control } = regionForm.form;
  const country = useController({ control, name: 'countryCode' }).field;
  const timeZone = useController({ control, name: 'timeZone' });

  return (
    <StackScreen title={messages.title} footer={<SaveFooter label="Save" form={regionForm} />}>
      <SearchSelectField
        label="Country"
        hint={messages.countryHint}
        options={listCountryOptions()}
        value={country.value}
        valueText={getCountryName(country.value)}
        onChange={country.onChange}
      />
      <SearchSelectField
        label="Time zone"
        hint={messages.getTimeZoneHint(childName)}
        error={timeZone.fieldState.error?.message}
        options={listTimeZoneOptions(country.value)}
        value={timeZone.field.value}
        valueText={formatTimeZone(timeZone.field.value)}
        onChange={timeZone.field.onChange}
      />
      {discardPrompt}
    </StackScreen>
  );
}
