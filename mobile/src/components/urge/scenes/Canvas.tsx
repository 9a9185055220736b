import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

type CanvasProps = { small?: boolean; children: (size: Size) => ReactNode };

/** Takes the room that the words and controls leave, and draws its picture to fit. */
export function Canvas({ small, children }: CanvasProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      aria-hidden
      className={`grow overflow-hidden ${small ? 'min-h-10' : 'min-h-28'}`}
      onLayout={({ nativeEvent: { layout } }) => {
        // A covered screen reports no size on the web.
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      {size && children(size)}
    </View>
  );
}
