import {
  createContext,
  use,
  useImperativeHandle,
  useRef,
  type PropsWithChildren,
  type ReactElement,
  type Ref,
} from "react";
import { View } from "react-native";

export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

/** Gives a field without a text input the `focus` method with which a form scrolls to its first error. */
export function ScrollAnchor({
  ref,
  children,
}: PropsWithChildren<{ ref: Ref<{ focus: () => void }> }>): ReactElement {
  const viewRef = useRef<View>(null);
  const scrollToView = use(ScrollToViewContext);
  useImperativeHandle(
    ref,
    () => ({ focus: () => viewRef.current && scrollToView?.(viewRef.current) }),
    [scrollToView],
  );
  return (
    <View ref={viewRef} collapsable={false}>
      {children}
    </View>
  );
}
