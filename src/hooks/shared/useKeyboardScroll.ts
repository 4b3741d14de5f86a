import { useEffect, useRef } from 'react';
import {
  Keyboard,
  TextInput,
  type LayoutChangeEvent,
  type ScrollView,
  type View,
} from 'react-native';

/** Room below the field for its validation message or suggestions. */
const FIELD_MARGIN = 64;

/** Scrolls the focused field into the area that the keyboard leaves, which iOS does not do itself. */
export function useKeyboardScroll() {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const viewportHeight = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (content.current) {
        TextInput.State.currentlyFocusedInput()?.measureLayout(
          content.current,
          (_left, top, _width, height) =>
            scrollView.current?.scrollTo({
              y: Math.max(
                0,
                top + height + FIELD_MARGIN - viewportHeight.current,
              ),
            }),
        );
      }
    });
    return () => subscription.remove();
  }, []);

  function handleLayout(event: LayoutChangeEvent) {
    viewportHeight.current = event.nativeEvent.layout.height;
  }
  return { scrollView, content, handleLayout };
}
