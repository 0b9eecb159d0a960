import { pictureSvgs } from '@daily-routine/design/picture-svgs.generated';
import { getPicture, isDarkPicture } from '@daily-routine/design/pictures';
import { parsePhotoId } from '@daily-routine/domain/photos/references';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { PhotoImage } from '../features/photos/PhotoImage';
import { desaturateSvg } from '../theme/desaturate-svg';
import { useAppTheme, type ColorName } from '../theme/theme';

const ARTWORK_RATIO = 0.62;
const CORNER_RATIO = 0.29;

interface PictureTileProps {
  /** A catalog id, or `photo:<uuid>`. */
  picture: string;
  size?: number;
  shape?: 'square' | 'circle';
  /** Defaults to the picture's own tint. */
  background?: ColorName;
}

/** Decorative: the label beside it carries the accessible name. */
export const PictureTile = memo(function PictureTile({
  picture,
  size = 52,
  shape = 'square',
  background,
}: PictureTileProps): ReactElement {
  const { colors, dark, isMuted } = useAppTheme();
  const { id, tint } = getPicture(picture);
  const photoId = parsePhotoId(picture);
  const artworkSize = Math.round(size * ARTWORK_RATIO);
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: shape === 'circle' ? size / 2 : size * CORNER_RATIO,
    backgroundColor: dark && isDarkPicture(id) ? colors.outline : colors[background ?? tint],
  };

  return (
    <View aria-hidden style={[styles.tile, tileStyle]}>
      {photoId !== null ? (
        <PhotoImage photoId={photoId} size={size} />
      ) : (
        <SvgXml
          xml={isMuted ? desaturateSvg(pictureSvgs[id]) : pictureSvgs[id]}
          width={artworkSize}
          height={artworkSize}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
