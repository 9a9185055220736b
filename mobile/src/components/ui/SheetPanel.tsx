import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PHONE_WIDTH } from '@/design-system/shape';

import type { OverlayProps } from './Overlay';
import { RoundButton } from './RoundButton';
import { Title } from './Text';

const TALLEST_SHARE = 0.9;
const SLIDE = { duration: 200 };

export function SheetPanel({ title, onClose, children }: OverlayProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <GestureHandlerRootView style={{ flex: 1, width: '100%', maxWidth: PHONE_WIDTH }}>
      <View
        className="flex-1"
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <BottomSheet
        enablePanDownToClose
        onClose={onClose}
        // Room for over-dragging lies off screen, and a browser scrolls into it when focus arrives.
        enableOverDrag={false}
        overDragResistanceFactor={0}
        animationConfigs={SLIDE}
        maxDynamicContentSize={(height - top) * TALLEST_SHARE}
        // The library's own parts call themselves sliders, and hide their content from VoiceOver.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={Ground}
        handleComponent={Handle}
      >
        <BottomSheetScrollView>
          <View
            className="gap-3 px-5"
            style={{ paddingBottom: bottom + 20 }}
            onAccessibilityEscape={onClose}
          >
            <View className="flex-row items-center gap-3">
              <Title className="flex-1">{title}</Title>
              <RoundButton ground="page" icon="close" label="Close" onPress={onClose} />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

function Ground(): ReactElement {
  return <View className="absolute inset-0 rounded-t-sheet bg-card" />;
}

function Handle(): ReactElement {
  return (
    <View className="items-center py-2.5">
      <View className="h-1 w-10 rounded-full bg-outline" />
    </View>
  );
}
