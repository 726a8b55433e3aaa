import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  type PropsWithChildren,
  type Ref,
} from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { KeyboardController, KeyboardEvents } from 'react-native-keyboard-controller';

import { spacing } from '@/theme/tokens';

const RevealContext = createContext<(view: View) => void>(() => {});

/** A vertical `ScrollView` that can contain `ScrollIntoView`. */
export function RevealingScrollView({
  ref,
  children,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const scrollRef = useRef<ScrollView>(null);
  const offsetY = useRef(0);
  useImperativeHandle(ref, () => scrollRef.current as ScrollView);

  function revealView(view: View): void {
    const scrollView = scrollRef.current;
    scrollView?.getNativeScrollRef()?.measureInWindow((_x, viewportTop, _width, viewportHeight) => {
      view.measureInWindow((_viewX, top, _viewWidth, height) => {
        const overflow = top + height + spacing.sm - (viewportTop + viewportHeight);
        // A view that is taller than the viewport keeps its top edge visible.
        const distance = Math.min(Math.max(overflow, 0), top - viewportTop);
        if (distance !== 0) scrollView.scrollTo({ y: offsetY.current + distance });
      });
    });
  }

  return (
    <ScrollView
      {...props}
      ref={scrollRef}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (offsetY.current = nativeEvent.contentOffset.y)}
    >
      <RevealContext value={revealView}>{children}</RevealContext>
    </ScrollView>
  );
}

/** While `isFocused`, keeps the view that receives the returned ref clear of the keyboard. */
export function useKeyboardReveal(isFocused: boolean) {
  const revealView = useContext(RevealContext);
  const viewRef = useRef<View>(null);
  const revealOwnView = useEffectEvent(() => viewRef.current && revealView(viewRef.current));
  useEffect(() => {
    if (!isFocused) return;
    if (KeyboardController.isVisible()) revealOwnView();
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => revealOwnView());
    return () => subscription.remove();
  }, [isFocused]);
  return viewRef;
}

/** Scrolls as far as needed to show `children` when they appear. */
export function ScrollIntoView({ children }: PropsWithChildren) {
  const revealView = useContext(RevealContext);
  const viewRef = useRef<View>(null);
  const hasRevealed = useRef(false);

  function handleLayout(): void {
    if (viewRef.current && !hasRevealed.current) revealView(viewRef.current);
    hasRevealed.current = true;
  }

  return (
    <View ref={viewRef} onLayout={handleLayout}>
      {children}
    </View>
  );
}
