import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Column } from '../../../components/Layout';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { PAGE_MARGIN } from '../../../theme/tokens';

const KEYPAD_FIELDS_GAP = 12;

interface KeypadScrollViewProps {
  isKeypadOpen: boolean;
  onCloseKeypad: () => void;
  /** Follows `children`, and scrolls into view when the keypad opens. */
  keypadFields: ReactNode;
  /** Focusing one of these closes the keypad, for the system keyboard. */
  children: ReactNode;
}

/** Does for the in-app keypad what the platform does for its keyboard. */
export function KeypadScrollView({
  isKeypadOpen,
  onCloseKeypad,
  keypadFields,
  children,
}: KeypadScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const keypadFieldsOffset = useRef(0);
  const isFocused = useIsFocused();

  useAndroidBack(isKeypadOpen && isFocused ? onCloseKeypad : undefined);

  // Android leaves the system keyboard open when focus moves to the amount.
  useEffect(() => {
    if (isKeypadOpen && Keyboard.isVisible()) {
      Keyboard.dismiss();
    }
  }, [isKeypadOpen]);

  function revealKeypadFields() {
    if (isKeypadOpen) {
      scrollViewRef.current?.scrollTo({ y: keypadFieldsOffset.current });
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onLayout={revealKeypadFields}
      onContentSizeChange={revealKeypadFields}
      onScrollBeginDrag={onCloseKeypad}
    >
      <Column
        gap={16}
        onFocus={onCloseKeypad}
        onLayout={({ nativeEvent: { layout } }) => {
          keypadFieldsOffset.current =
            layout.y + layout.height + KEYPAD_FIELDS_GAP;
        }}
      >
        {children}
      </Column>
      <View style={styles.keypadFields}>{keypadFields}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_MARGIN, paddingTop: 4, paddingBottom: 8 },
  keypadFields: { paddingTop: KEYPAD_FIELDS_GAP },
});
