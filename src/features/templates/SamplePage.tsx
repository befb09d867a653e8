import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Layout';
import { t } from '../../i18n';
import { PagesView } from '../../native/views/PagesView';
import { useSamplePages, type SampleStyle } from './useSamplePages';

export function SamplePage(style: SampleStyle) {
  const pages = useSamplePages(style);
  const { screenWidth: width, screenHeight: height } = pages;
  // It takes the focus, so that a keyboard can scroll a screen that holds nothing else.
  return (
    <View tabIndex={0} style={[styles.page, { maxWidth: width, aspectRatio: width / height }]}>
      <Card flush style={styles.card}>
        <PagesView isStatic pages={pages} label={t('templates.sample')} testID="sample-frame" />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { width: '100%', alignSelf: 'center' },
  card: { flex: 1 },
});
