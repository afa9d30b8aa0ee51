import { useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FormScrollProvider } from '../../context/FormScrollContext';
import { contentColumn, spacing } from '../../styles/theme';

/** Keeps the focused or invalid field in view, also when the keyboard shrinks the viewport. */
const FormScrollView = ({ children }) => {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const fieldRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const revealField = useCallback((fieldView) => {
    fieldRef.current = fieldView;
    fieldView?.measureLayout(contentRef.current, (left, top, width, height) => {
      const viewport = viewportRef.current;
      const minOffset = top + height + spacing.lg - viewport.height;
      const maxOffset = top - spacing.lg;
      // A field taller than the viewport shows its top, where the label is.
      const offset = Math.min(maxOffset, Math.max(minOffset, viewport.offset));
      if (viewport.height > 0 && offset !== viewport.offset) {
        scrollViewRef.current?.scrollTo({ y: offset });
      }
    });
  }, []);

  const handleLayout = ({ nativeEvent }) => {
    const hasShrunk = nativeEvent.layout.height < viewportRef.current.height;
    viewportRef.current.height = nativeEvent.layout.height;
    if (hasShrunk) {
      revealField(fieldRef.current);
    }
  };

  const handleScroll = ({ nativeEvent }) => {
    viewportRef.current.offset = nativeEvent.contentOffset.y;
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={handleLayout}
      onScroll={handleScroll}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <FormScrollProvider revealField={revealField}>{children}</FormScrollProvider>
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { ...contentColumn, gap: spacing.lg, padding: spacing.lg, paddingBottom: spacing.xl },
});

export default FormScrollView;
