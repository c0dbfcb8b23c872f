import { useCallback, useEffect, useImperativeHandle, useRef } from 'react';
import { ScrollView } from 'react-native';
import { useActiveField } from './KeyboardAccessory.jsx';

/** Room under the input for the field's frame and one line of its error. */
const FIELD_CLEARANCE = 36;

/** A ScrollView that keeps the focused field in view when the focus moves, or the keyboard or its bar shrinks it. */
export function FormScrollView({ ref, ...props }) {
  const activeField = useActiveField();
  const scrollRef = useRef(null);
  const offsetRef = useRef(0);
  const heightRef = useRef(null);
  useImperativeHandle(ref, () => scrollRef.current, []);

  const revealActiveField = useCallback(() => {
    if (heightRef.current === null) return;
    activeField?.inputRef.current?.measureLayout(
      scrollRef.current.getInnerViewRef(),
      (left, top, width, height) => {
        const minOffset = top + height + FIELD_CLEARANCE - heightRef.current;
        if (offsetRef.current < minOffset) scrollRef.current?.scrollTo({ y: minOffset, animated: false });
      },
    );
  }, [activeField]);
  useEffect(revealActiveField, [revealActiveField]);

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={event => {
        offsetRef.current = event.nativeEvent.contentOffset.y;
      }}
      onLayout={event => {
        heightRef.current = event.nativeEvent.layout.height;
        revealActiveField();
      }}
      {...props}
    />
  );
}
