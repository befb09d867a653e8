import { useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { ScrollViewInstance, StyleProp, ViewStyle } from 'react-native';
import { useFocusInView } from './keyboard';

interface FormScrollViewProps {
  style: StyleProp<ViewStyle>;
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Scrolls, keeps the focused field in view, and lets a button be tapped with the keyboard up. */
export function FormScrollView({ style, contentStyle, children }: FormScrollViewProps) {
  const scroller = useRef<ScrollViewInstance>(null);
  const offset = useRef(0);
  const viewport = useFocusInView((by) => scroller.current?.scrollTo({ y: offset.current + by }));
  return (
    <View {...viewport} style={style}>
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
        contentContainerStyle={contentStyle}
      >
        {children}
      </ScrollView>
    </View>
  );
}
