import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-aware-scroll-view';
import { spacing } from '../Themes';
import PullToRefresh from './PullToRefresh';

// Room for the hint or error under a field.
const FOCUSED_FIELD_CLEARANCE = 48;
// Screen already shrinks for the keyboard, so the library's inset would count it twice.
const CONTENT_INSET = { bottom: 0 };

/** Screen's scrolling body, which keeps the focused field above the footer and keyboard. */
const ScrollBody = ({ footerHeight, onRefresh, contentStyle, children }) => {
  // React Native scrolls to a field as if the scroll view began at the top of the screen.
  const [topOffset, setTopOffset] = useState(0);

  return (
    <KeyboardAwareScrollView
      onLayout={event => setTopOffset(event.nativeEvent.layout.y)}
      contentInset={CONTENT_INSET}
      extraHeight={topOffset + footerHeight + FOCUSED_FIELD_CLEARANCE}
      enableResetScrollToCoords={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="none"
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={[styles.content, contentStyle]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.md },
});

export default ScrollBody;
