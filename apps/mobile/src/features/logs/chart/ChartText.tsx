import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../../components/Text';

/** A label of fixed size, which may be wider than its column. The table is the scalable form. */
export function ChartText({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text color="textMuted" align="center" allowFontScaling={false} style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 0, width: 60, fontSize: 12, lineHeight: 16 },
});
