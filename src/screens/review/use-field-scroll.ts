import { useRef } from 'react';
import type { ScrollView, ScrollViewProps, TextInput, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { FormFieldName } from '../../model/receipt-form';
import { SPACING } from '../../ui/theme';

export type FieldScroll = ReturnType<typeof useFieldScroll>;

/**
 * Keeps the focused field in view, with its error and chips. It reacts to the scroll view's layout
 * rather than to keyboard events, because the image above the form also resizes with the keyboard.
 */
export function useFieldScroll() {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const containersRef = useRef(new Map<FormFieldName, View | null>());
  const inputsRef = useRef(new Map<FormFieldName, TextInput | null>());
  const viewportRef = useRef({ offset: 0, height: 0 });

  function revealField(name: FormFieldName) {
    if (!contentRef.current) return;
    containersRef.current
      .get(name)
      ?.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const { offset, height: viewportHeight } = viewportRef.current;
        const minOffset = top + height + SPACING.sm - viewportHeight;
        const y = Math.min(Math.max(offset, minOffset), top - SPACING.sm);
        if (y !== offset) scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
      });
  }

  function revealFocusedField() {
    for (const [name, input] of inputsRef.current) {
      if (input?.isFocused()) revealField(name);
    }
  }

  const scrollViewProps: ScrollViewProps = {
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => {
      viewportRef.current.offset = nativeEvent.contentOffset.y;
    },
    onLayout: ({ nativeEvent }) => {
      viewportRef.current.height = nativeEvent.layout.height;
      revealFocusedField();
    },
    onContentSizeChange: revealFocusedField,
  };

  return {
    scrollViewRef,
    contentRef,
    scrollViewProps,
    revealField,
    registerContainer(name: FormFieldName, view: View | null) {
      containersRef.current.set(name, view);
    },
    registerInput(name: FormFieldName, input: TextInput | null) {
      inputsRef.current.set(name, input);
    },
    focusField(name: FormFieldName) {
      inputsRef.current.get(name)?.focus();
      revealField(name);
    },
  };
}
