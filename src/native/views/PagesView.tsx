import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { PREVIEW_BACKGROUND } from '../../documents/pdf/html';
import { MAX_FIT, type PagesViewProps } from './types';

/** The HTML's viewport makes the page fit the width, and a pinch zooms it. */
export function PagesView({ pages, label, testID }: PagesViewProps) {
  return (
    <View style={styles.desk}>
      <WebView
        testID={testID}
        accessibilityLabel={label}
        source={{ html: pages.html }}
        containerStyle={[styles.frame, { maxWidth: pages.screenWidth * MAX_FIT }]}
        style={styles.desk}
        originWhitelist={['about:*']}
        javaScriptEnabled={false}
        dataDetectorTypes={['none']}
        cacheEnabled={false}
        textZoom={100}
        minimumFontSize={1}
        nestedScrollEnabled
        setBuiltInZoomControls
        setDisplayZoomControls={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, backgroundColor: PREVIEW_BACKGROUND },
  frame: { width: '100%', alignSelf: 'center' },
});
