import { logoSvg } from '@daily-routine/design/logo-svg.generated';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { Row } from '../../components/Layout';
import { PictureTile } from '../../components/PictureTile';

export function WelcomeArtwork(): ReactElement {
  return (
    <Row aria-hidden gap="lg">
      <View style={styles.left}>
        <PictureTile picture="toothbrush" size={68} />
      </View>
      <SvgXml xml={logoSvg} width={104} height={104} />
      <View style={styles.right}>
        <PictureTile picture="backpack" size={68} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  left: { transform: [{ translateY: 12 }, { rotate: '-8deg' }] },
  right: { transform: [{ translateY: 12 }, { rotate: '8deg' }] },
});
