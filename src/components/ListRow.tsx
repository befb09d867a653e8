import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { themedStyles, usePalette } from '../design/theme';
import { space } from '../design/tokens';
import { t } from '../i18n';
import { Tap } from './Button';
import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './Notice';
import { Txt } from './Txt';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'quiet', size = 38 }: IconTileProps) {
  const { ground, ink } = TONES[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.28 };
  return (
    <View style={[useStyles().tile, shape, { backgroundColor: usePalette()[ground] }]}>
      <Icon name={icon} color={tone === 'quiet' ? 'primary' : ink} size={size / 2} />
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

export function ListRow(props: ListRowProps) {
  const { icon, tone, title, caption = [], trailing, first, busy, ...tap } = props;
  const styles = useStyles();
  const palette = usePalette();
  const parts = caption.filter(Boolean);
  return (
    <Tap
      {...tap}
      label={[title, ...parts, trailing?.label].filter(Boolean).join(', ')}
      style={styles.row}
    >
      <IconTile icon={icon} tone={tone} />
      <View style={[styles.body, !first && styles.divided]}>
        <View style={styles.words}>
          <Txt kind="strong" color={tone === 'error' ? 'danger' : 'text'} numberOfLines={2}>
            {title}
          </Txt>
          {parts.length > 0 && (
            <Txt kind="caption" color="soft" numberOfLines={2}>
              {parts.join(' · ')}
            </Txt>
          )}
        </View>
        {busy ? (
          <ActivityIndicator color={palette.primary} aria-label={t('common.working')} />
        ) : (
          (trailing?.node ?? <Icon name={tap.locked ? 'lock' : 'next'} color="soft" size={18} />)
        )}
      </View>
    </Tap>
  );
}

const useStyles = themedStyles((palette) => ({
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
  divided: { borderTopWidth: 1, borderColor: palette.hairline },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 96, gap: 2 },
}));
