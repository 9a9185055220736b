import { useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';

import { Overlay, type OverlayProps } from './Overlay';
import { SheetPanel } from './SheetPanel';

/** Render it only while it is open. A swipe down or a tap outside closes it too. */
export function Sheet(props: OverlayProps): ReactElement {
  // The panel's libraries load when it is first named, so the screen dims before that.
  const dimmed = useDeferredValue(true, false);
  return (
    <Overlay {...props}>
      <View className="flex-1 items-center">{dimmed && <SheetPanel {...props} />}</View>
    </Overlay>
  );
}
