import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

/** Focusable, so that a keyboard can scroll a page that holds only text. */
export function Page({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" className="flex-1">
      <View className="gap-4 p-5">{children}</View>
    </ScrollView>
  );
}
