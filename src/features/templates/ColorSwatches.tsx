import { View } from 'react-native';
import { Touchable } from '../../components/Button';
import { FieldLabel } from '../../components/Chips';
import { Row } from '../../components/Layout';
import { createThemedStyles } from '../../design/theme';
import { t } from '../../i18n';

const SWATCHES = [
  ['green', '#006C4C'],
  ['navy', '#1F3A5F'],
  ['red', '#A4262C'],
  ['orange', '#F36C00'],
  ['purple', '#5B3A9B'],
  ['black', '#33393F'],
] as const;

interface ColorSwatchesProps {
  value: string | undefined;
  onSelect(color: string): void;
}

export function ColorSwatches({ value, onSelect }: ColorSwatchesProps) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('templates.accent')}>
      <FieldLabel>{t('templates.accent')}</FieldLabel>
      <Row wrap style={styles.row}>
        {SWATCHES.map(([name, color]) => (
          <Touchable
            key={name}
            role="radio"
            label={t(`templates.swatches.${name}`)}
            aria-checked={color === value}
            onPress={() => onSelect(color)}
          >
            <View style={[styles.ring, color === value && styles.chosen]}>
              <View style={[styles.swatch, { backgroundColor: color }]} />
            </View>
          </Touchable>
        ))}
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { gap: 0 },
  ring: {
    alignSelf: 'center',
    padding: 3,
    borderRadius: 22,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: palette.text },
  swatch: { width: 34, height: 34, borderRadius: 17, borderWidth: 1, borderColor: palette.outline },
}));
