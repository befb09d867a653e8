import { StyleSheet } from 'react-native';
import { AppText, type AppTextProps } from '../../components/AppText';
import { Row } from '../../components/Layout';

interface FactProps extends AppTextProps {
  label: string;
  value?: string | null | false;
  /** Stands before the value, and outside its test id. */
  prefix?: string;
}

/** A label and its value on one line. It draws nothing without a value. */
export function Fact({ label, value, prefix, testID, ...text }: FactProps) {
  if (!value) return null;
  return (
    <Row wrap accessible style={styles.fact}>
      <AppText color="textMuted" style={styles.label}>
        {label}
      </AppText>
      <AppText align="right" selectable {...text} style={styles.value}>
        {prefix}
        <AppText {...text} testID={testID}>
          {value}
        </AppText>
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  fact: { alignItems: 'baseline', rowGap: 0 },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1 },
});
