import { useChildName } from '@daily-routine/client/household/hooks';
import { alertOnOptions, placeMessages } from '@daily-routine/client/places/messages';
import { RADIUS_STEP_M, type PlaceForm } from '@daily-routine/client/places/use-place-form';
import { minTouchTarget } from '@daily-routine/design/tokens';
import { MAX_RADIUS_M, MIN_RADIUS_M } from '@daily-routine/domain/places/schemas';
import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Field } from '../../components/Field';
import { FormTextField } from '../../components/FormTextField';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PictureFieldRow } from '../../components/PictureFieldRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import { useAppTheme } from '../../theme/theme';

const messages = placeMessages.form;

export function PlaceFields({ placeForm }: { placeForm: PlaceForm }): ReactElement {
  const { colors } = useAppTheme();
  const { control } = placeForm.form;
  const { field: icon } = useController({ control, name: 'icon' });
  const { field: radiusM } = useController({ control, name: 'radiusM' });
  const { field: alertOn } = useController({ control, name: 'alertOn' });
  const { field: isHome } = useController({ control, name: 'isHome' });
  const alertOnLabel = messages.getAlertOnLabel(useChildName());

  return (
    <>
      <Field label={`${messages.radius}: ${placeForm.radiusText}`} hint={messages.radiusHint}>
        <Slider
          // The library passes its props straight to a native view, which has no `aria-*` props.
          accessibilityLabel={messages.radius}
          accessibilityValue={{ text: placeForm.radiusText }}
          style={{ height: minTouchTarget }}
          tapToSeek
          minimumValue={MIN_RADIUS_M}
          maximumValue={MAX_RADIUS_M}
          step={RADIUS_STEP_M}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.primary}
          value={radiusM.value}
          onValueChange={radiusM.onChange}
          onSlidingComplete={placeForm.fitCamera}
        />
      </Field>
      <PictureFieldRow value={icon.value} onChange={icon.onChange}>
        <FormTextField
          control={control}
          name="name"
          label="Name"
          placeholder="Such as School"
          autoCapitalize="words"
          returnKeyType="done"
        />
      </PictureFieldRow>
      <Field label={alertOnLabel}>
        <SegmentedControl
          label={alertOnLabel}
          options={alertOnOptions}
          value={alertOn.value}
          onChange={alertOn.onChange}
        />
      </Field>
      <ListGroup>
        {placeForm.isHomeLocked ? (
          <ListRow icon="house" title={messages.isHome} subtitle={placeForm.homeHint} />
        ) : (
          <SwitchRow
            title={messages.isHome}
            subtitle={placeForm.homeHint}
            value={isHome.value}
            onChange={isHome.onChange}
          />
        )}
      </ListGroup>
    </>
  );
}
