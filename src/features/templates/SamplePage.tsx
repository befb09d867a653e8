import { StyleSheet } from 'react-native';
import { Card } from '../../components/Layout';
import { t } from '../../i18n';
import { PagesView } from '../../native/views/PagesView';
import { useSamplePages, type SampleStyle } from './useSamplePages';

export function SamplePage(style: SampleStyle) {
  const pages = useSamplePages(style);
  const { screenWidth: width, screenHeight: height } = pages;
  // It takes the focus, so that a keyboard can scroll a screen that holds nothing else.
  return (
    <Card
      flush
      tabIndex={0}
      style={[styles.card, { maxWidth: width, aspectRatio: width / height }]}
    >
      <PagesView isStatic pages={pages} label={t('templates.sample')} testID="sample-frame" />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { width: '100%', alignSelf: 'center' } });
