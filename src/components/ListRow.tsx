import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { usePalette } from '../design/theme';
import { space } from '../design/tokens';
import { t } from '../i18n';
import { joinFields } from '../i18n/bidi';
import { AppText } from './AppText';
import { Touchable } from './Button';
import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './Notice';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'quiet', size = 38 }: IconTileProps) {
  const { background, foreground } = TONES[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.28 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: usePalette()[background] }]}>
      <Icon name={icon} color={tone === 'quiet' ? 'primary' : foreground} size={size / 2} />
    </View>
  );
}

interface ListRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** Its parts are joined by dots. */
  caption?: (string | null | undefined)[];
  /** Stands in place of the chevron, with the words that a screen reader says for it. */
  trailing?: { node: ReactNode; label: string };
  /** The first row of a card has no line above it. */
  first?: boolean;
  locked?: boolean;
  busy?: boolean;
  testID?: string;
  onPress(): void;
}

// Not Paper's List.Item, whose amount can't wrap under the title at large text sizes.
export function ListRow(props: ListRowProps) {
  const { icon, tone, title, caption = [], trailing, first, busy, ...tap } = props;
  const palette = usePalette();
  const parts = caption.filter(Boolean);
  return (
    <Touchable
      {...tap}
      label={[title, ...parts, trailing?.label].filter(Boolean).join(', ')}
      style={styles.row}
    >
      <IconTile icon={icon} tone={tone} />
      <View style={styles.body}>
        {!first && <Divider bold style={styles.divider} />}
        <View style={styles.words}>
          <AppText kind="strong" color={tone === 'error' ? 'error' : 'text'} numberOfLines={2}>
            {title}
          </AppText>
          {parts.length > 0 && (
            <AppText kind="caption" color="textMuted" numberOfLines={2}>
              {joinFields(parts)}
            </AppText>
          )}
        </View>
        {busy ? (
          <ActivityIndicator color={palette.primary} aria-label={t('common.working')} />
        ) : (
          (trailing?.node ?? (
            <Icon name={tap.locked ? 'lock' : 'next'} color="textMuted" size={18} />
          ))
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingLeft: space.sm },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: space.xs,
    minHeight: 66,
    paddingVertical: space.xs,
    paddingRight: space.sm,
  },
  divider: { position: 'absolute', top: 0, left: 0, right: 0 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 96, gap: 2 },
});
