import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Size } from './viewport';

interface MeasuredViewProps {
  testID: string;
  children(size: Size): ReactNode;
}

/** Fills the remaining space and renders its children once its size is known. */
export function MeasuredView({ testID, children }: MeasuredViewProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      testID={testID}
      className="flex-1 overflow-hidden"
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0 && layout.height > 0)
          setSize({ width: layout.width, height: layout.height });
      }}
    >
      {size && children(size)}
    </View>
  );
}
