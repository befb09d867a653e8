import { useReducer } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { PREVIEW_BACKGROUND } from '../../documents/pdf/html';
import { MAX_FIT, type PagesViewProps } from './pagesViewProps';

/** The HTML's viewport makes the page fit the width, and a pinch zooms it. */
export function PagesView({ pages, label, testID, isStatic = false }: PagesViewProps) {
  // The system can end a web view's process at any time. It then stays blank, and is replaced.
  const [restarts, restart] = useReducer((count: number) => count + 1, 0);
  return (
    <View style={[styles.desk, isStatic && styles.untouchable]}>
      <WebView
        key={restarts}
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
        nestedScrollEnabled={!isStatic}
        scrollEnabled={!isStatic}
        showsVerticalScrollIndicator={!isStatic}
        setBuiltInZoomControls
        setDisplayZoomControls={false}
        onContentProcessDidTerminate={restart}
        onRenderProcessGone={restart}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, backgroundColor: PREVIEW_BACKGROUND },
  untouchable: { pointerEvents: 'none' },
  frame: { width: '100%', alignSelf: 'center' },
});
