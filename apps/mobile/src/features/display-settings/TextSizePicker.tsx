import { radius } from '@daily-routine/design/tokens';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useDisplaySettings } from '../../theme/display-settings';
import { useAppTheme } from '../../theme/theme';

const sizeOptions = [
  { value: 'standard', label: 'Standard', fontSize: 16 },
  { value: 'large', label: 'Large', fontSize: 20 },
  { value: 'larger', label: 'Larger', fontSize: 25 },
  { value: 'largest', label: 'Largest', fontSize: 31 },
] as const;

/** Its buttons keep their size at every setting, so that they do not move under a finger. */
export function TextSizePicker(): ReactElement {
  const { settings, updateSettings } = useDisplaySettings();
  const { colors } = useAppTheme();

  return (
    <Row role="radiogroup" aria-label="Text size">
      {sizeOptions.map(({ value, label, fontSize }) => {
        const isSelected = value === settings.textSize;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            style={[
              styles.button,
              { backgroundColor: isSelected ? colors.primary : colors.surface },
            ]}
            onPress={() => updateSettings({ textSize: value })}
          >
            <Text
              allowFontScaling={false}
              weight={500}
              color={isSelected ? 'onPrimary' : 'text'}
              style={{ fontSize, lineHeight: 40 }}
            >
              Aa
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: 60,
    borderRadius: radius.control,
  },
});
