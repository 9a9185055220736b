import type { ReactElement, ReactNode } from 'react';
import { Modal, View } from 'react-native';

export type OverlayProps = { title: string; onClose: () => void; children: ReactNode };

/** Keeps focus and screen readers inside it. Escape and Android's back button call `onClose`. */
export function Overlay({ title, onClose, children }: OverlayProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View className="flex-1 bg-scrim">{children}</View>
    </Modal>
  );
}
