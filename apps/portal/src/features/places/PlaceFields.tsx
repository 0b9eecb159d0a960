import { useChildName } from '@daily-routine/client/household/hooks';
import { alertOnOptions, placeMessages } from '@daily-routine/client/places/messages';
import { RADIUS_STEP_M, type PlaceForm } from '@daily-routine/client/places/use-place-form';
import { MAX_RADIUS_M, MIN_RADIUS_M } from '@daily-routine/domain/places/schemas';
import {
  Group,
  Input,
  SegmentedControl,
  Slider,
  Stack,
  Switch,
  Text,
  TextInput,
} from '@mantine/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Banner } from '../../components/Banner';
import { PicturePicker } from '../../components/PicturePicker';
import classes from './Places.module.css';

const messages = placeMessages.form;

export function PlaceFields({ placeForm }: { placeForm: PlaceForm }): ReactElement {
  const { control } = placeForm.form;
  const name = useController({ control, name: 'name' });
  const { field: icon } = useController({ control, name: 'icon' });
  const { field: radiusM } = useController({ control, name: 'radiusM' });
  const { field: alertOn } = useController({ control, name: 'alertOn' });
  const { field: isHome } = useController({ control, name: 'isHome' });
  const alertOnLabel = messages.getAlertOnLabel(useChildName());

  return (
    <Stack gap={24}>
      <Group align="flex-start" wrap="nowrap">
        <PicturePicker value={icon.value} onChange={icon.onChange} />
        <TextInput
          {...name.field}
          flex={1}
          label="Name"
          placeholder="Such as School"
          autoComplete="off"
          error={name.fieldState.error?.message}
        />
      </Group>
      <Input.Wrapper label={messages.radius} labelElement="div" description={messages.radiusHint}>
        <Group wrap="nowrap">
          <Slider
            flex={1}
            min={MIN_RADIUS_M}
            max={MAX_RADIUS_M}
            step={RADIUS_STEP_M}
            label={null}
            thumbSize={24}
            thumbLabel={messages.radius}
            thumbValueText={placeForm.radiusText}
            classNames={{ track: classes.sliderTrack, thumb: classes.sliderThumb }}
            value={radiusM.value}
            onChange={radiusM.onChange}
            onChangeEnd={placeForm.fitCamera}
          />
          <Text size="lg" fw={500} miw="4.75rem" ta="right">
            {placeForm.radiusText}
          </Text>
        </Group>
      </Input.Wrapper>
      <Input.Wrapper label={alertOnLabel} labelElement="div">
        <SegmentedControl
          fullWidth
          aria-label={alertOnLabel}
          data={alertOnOptions}
          value={alertOn.value}
          onChange={alertOn.onChange}
        />
      </Input.Wrapper>
      {placeForm.isHomeLocked ? (
        <Banner icon="house" title={messages.isHome}>
          {placeForm.homeHint}
        </Banner>
      ) : (
        <Switch
          label={messages.isHome}
          description={placeForm.homeHint}
          checked={isHome.value}
          onChange={isHome.onChange}
        />
      )}
    </Stack>
  );
}
