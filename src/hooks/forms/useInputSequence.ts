import { useRef, useState, type RefObject } from 'react';
import { Keyboard, type ScrollViewInstance, type TextInputInstance } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Keeps the previous input in view above the focused one. */
const SCROLL_MARGIN = 88;

interface InputSequence {
  scrollRef: RefObject<ScrollViewInstance | null>;
  hasStarted: boolean;
  hasNextInput: boolean;
  registerInput: (id: string, input: TextInputInstance | null) => void;
  handleFocus: (id: string) => void;
  /** After the last input, it closes the keyboard. */
  focusNextInput: () => void;
}

/** Moves the focus through the inputs named by ids, and scrolls each clear of the keyboard. */
export function useInputSequence(ids: string[]): InputSequence {
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollViewInstance>(null);
  const inputsById = useRef(new Map<string, TextInputInstance | null>());
  const [focusedId, setFocusedId] = useState<string | null>(null);
  // Before any input has had focus, findIndex gives -1, so the first input is next.
  const nextId = ids[ids.findIndex((id) => id === focusedId) + 1];

  function scrollToInput(id: string): void {
    const content = scrollRef.current?.getInnerViewRef();
    if (!content) return;
    inputsById.current
      .get(id)
      ?.measureLayout(content, (_left, top) =>
        scrollRef.current?.scrollTo({ y: top - SCROLL_MARGIN, animated: !isMotionReduced }),
      );
  }

  return {
    scrollRef,
    hasStarted: focusedId !== null,
    hasNextInput: nextId !== undefined,
    registerInput: (id, input) => void inputsById.current.set(id, input),
    handleFocus(id) {
      setFocusedId(id);
      scrollToInput(id);
    },
    focusNextInput: () => (nextId ? inputsById.current.get(nextId)?.focus() : Keyboard.dismiss()),
  };
}
