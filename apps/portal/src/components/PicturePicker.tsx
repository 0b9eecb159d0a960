import { UnstyledButton } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { Icon } from './Icon';
import classes from './PicturePicker.module.css';
import { PicturePickerDialog } from './PicturePickerDialog';
import { PictureTile } from './PictureTile';

interface PicturePickerProps {
  /** A catalog id, `photo:<uuid>`, or null if no picture is selected. */
  value: string | null;
  onChange: (picture: string) => void;
  /** The accessible name of the button. */
  label?: string;
  size?: number;
}

/** A tile that opens the searchable catalog and the household's photos. */
export function PicturePicker({
  value,
  onChange,
  label = 'Change picture',
  size = 76,
}: PicturePickerProps): ReactElement {
  const [isOpen, { open, close }] = useDisclosure();

  function selectPicture(picture: string): void {
    onChange(picture);
    close();
  }

  return (
    <>
      <UnstyledButton
        className={classes.trigger}
        w={size}
        h={size}
        aria-label={label}
        aria-haspopup="dialog"
        onClick={open}
      >
        {value === null ? (
          <Icon name="image" size={size / 2.5} />
        ) : (
          <PictureTile picture={value} size={size} />
        )}
        <span className={classes.editBadge}>
          <Icon name="pencil-simple" weight="fill" size={Math.min(12, size / 5)} />
        </span>
      </UnstyledButton>
      {isOpen && <PicturePickerDialog value={value} onSelect={selectPicture} onClose={close} />}
    </>
  );
}
