import type { ReactElement } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from './Card';
import { Later } from './Later';
import { Overlay, type OverlayProps } from './Overlay';
import { Title } from './Text';

/** Render it only while it is open. */
export function Dialog({ title, onClose, children }: OverlayProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay title={title} onClose={onClose}>
      <Later>
        <View className="flex-1" style={{ paddingTop: top, paddingBottom: bottom }}>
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
      </Later>
    </Overlay>
  );
}
