import { radius, spacing } from '@daily-routine/design/tokens';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useAppTheme } from '../theme/theme';
import { Icon } from './Icon';
import { PicturePicker } from './PicturePicker';
import { PictureTile } from './PictureTile';
import { Touchable } from './Touchable';

interface PictureFieldProps {
  /** A catalog id, `photo:<uuid>`, or null if none is chosen yet. */
  value: string | null;
  onChange: (picture: string) => void;
  /** The accessible name. */
  label?: string;
  /** Defaults to the height of a labelled TextField. */
  size?: number;
}

/** A picture tile that opens the PicturePicker. */
export function PictureField({
  value,
  onChange,
  label = 'Choose a picture',
  size = 74,
}: PictureFieldProps): ReactElement {
  const { colors } = useAppTheme();
  const [isOpen, setIsOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Touchable aria-label={label} style={styles.button} onPress={openPicker}>
        <PictureTile
          picture={value ?? 'camera'}
          size={size}
          background={value === null ? 'surfaceMuted' : undefined}
        />
        <View style={[styles.editMark, { backgroundColor: colors.primary }]}>
          <Icon name="pencil-simple" weight="fill" size={14} color="onPrimary" />
        </View>
      </Touchable>
      <PicturePicker
        isOpen={isOpen}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', borderRadius: 11 },
  editMark: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    padding: spacing.xs,
    borderRadius: radius.pill,
  },
});
