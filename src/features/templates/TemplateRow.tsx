import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { useLogo } from '../../context/queries';
import { space } from '../../design/tokens';
import { PREVIEW_BACKGROUND } from '../../documents/pdf/html';
import type { Template } from '../../domain/records';
import { t } from '../../i18n';
import { PagesView } from '../../native/views/PagesView';
import { useSamplePages } from './useSamplePages';

interface TemplateRowProps {
  template: Template;
  /** The first row of a card has no line above it. */
  first: boolean;
  onPress(): void;
}

/** A template's name beside a small picture of its page. */
export function TemplateRow({ template, first, onPress }: TemplateRowProps) {
  const pages = useSamplePages({ ...template, logo: useLogo(template.logoPath).data ?? null });
  const about = t(`templates.about.${template.layout}`);
  return (
    <>
      {!first && <Divider bold />}
      <Touchable
        label={`${template.name}, ${about}`}
        testID="template-row"
        style={styles.row}
        onPress={onPress}
      >
        <View aria-hidden style={styles.picture}>
          <PagesView isStatic pages={pages} label={template.name} testID="template-picture" />
        </View>
        <Column style={styles.words}>
          <AppText kind="strong" numberOfLines={2}>
            {template.name}
          </AppText>
          <AppText kind="caption" color="textMuted">
            {about}
          </AppText>
        </Column>
        <Icon name="next" color="textMuted" size={18} />
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.sm },
  picture: {
    width: 112,
    height: 88,
    borderRadius: 4,
    borderBottomWidth: 2,
    borderColor: PREVIEW_BACKGROUND,
    overflow: 'hidden',
  },
  words: { flex: 1, gap: 2 },
});
