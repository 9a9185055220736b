import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from './Card';
import { Title } from './Text';

type DialogProps = { title: string; onClose: () => void; children: ReactNode };

/** Render it only while it is open. Escape and Android's back button call `onClose`. */
export function Dialog({ title, onClose, children }: DialogProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View className="flex-1 bg-scrim" style={{ paddingTop: top, paddingBottom: bottom }}>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow items-center justify-center p-5 tight:p-2"
          >
            <Card className="w-full max-w-[420px] gap-4">
              <Title key={title}>{title}</Title>
              {children}
            </Card>
          </ScrollView>
        </KeyboardAvoidingView>
      </View>
    </Modal>
  );
}
