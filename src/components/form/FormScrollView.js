import { useEffect, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { contentColumn, spacing } from "../../theme";
import { useForm } from "./formContext";

const REVEAL_MARGIN = spacing.sm;

/** Returns the scroll offset nearest to `offset` that shows each of `ranges` in turn; the last one has priority. */
function computeRevealOffset(offset, viewportHeight, ranges) {
  const revealRange = (currentOffset, { top, bottom }) =>
    Math.min(Math.max(currentOffset, bottom + REVEAL_MARGIN - viewportHeight), top - REVEAL_MARGIN);
  return Math.max(ranges.reduce(revealRange, offset), 0);
}

function measureRange(view, contentView) {
  return new Promise((resolve) => {
    view.measureLayout(contentView, (x, y, width, height) => resolve({ top: y, bottom: y + height }));
  });
}

/** Keeps the focused field and its messages in view as the keyboard, a toast or an error takes up room. */
export default function FormScrollView({ children }) {
  const form = useForm();
  const isAnimated = useTheme().animation.scale > 0;
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    async function revealViews(views) {
      const ranges = await Promise.all(views.map((view) => measureRange(view, contentRef.current)));
      const { offset, height } = viewportRef.current;
      scrollViewRef.current?.scrollTo({ y: computeRevealOffset(offset, height, ranges), animated: isAnimated });
    }
    form.registerScroller({ revealViews });
    return () => form.registerScroller(null);
  }, [form, isAnimated]);

  function revealFocusedField() {
    const { focusedKey } = form.store.getState();
    if (focusedKey) form.scrollToField(focusedKey);
  }

  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.height < viewportRef.current.height) revealFocusedField();
    viewportRef.current.height = layout.height;
  }

  function handleScroll({ nativeEvent: { contentOffset } }) {
    viewportRef.current.offset = contentOffset.y;
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={handleScroll}
      onLayout={handleLayout}
      onContentSizeChange={revealFocusedField}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumn, gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.xl },
});
