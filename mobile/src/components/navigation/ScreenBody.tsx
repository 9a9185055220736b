import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';

export type ScreenBodyProps = {
  children: ReactNode;
  /** False when the content is its own list and scrolls itself. */
  scrolls?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Pinned under the content and above the keyboard. */
  footer?: ReactNode;
};

/** Fills the space under a header. `bottomRoom` keeps content clear of the bars at the bottom. */
export function ScreenBody({
  children,
  scrolls = true,
  scrollRef,
  footer,
  bottomRoom,
}: ScreenBodyProps & { bottomRoom: number }): ReactElement {
  return (
    <>
      {scrolls ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={Platform.OS === 'web' ? 0 : undefined}
          keyboardShouldPersistTaps="handled"
          className="flex-1"
        >
          <View className="gap-4 p-5" style={{ marginBottom: footer ? 0 : bottomRoom }}>
            {children}
          </View>
        </ScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer ? (
        <View className="gap-1 border-t border-line px-5 py-3" style={{ marginBottom: bottomRoom }}>
          {footer}
        </View>
      ) : null}
    </>
  );
}

/** Wraps a whole screen, so that the keyboard shortens it. Android draws edge to edge and needs it too. */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}
