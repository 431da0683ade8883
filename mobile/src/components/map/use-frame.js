import { useState } from 'react';

/** A view's `{ width, height }` (null until it is laid out), and the `onLayout` that measures it. */
export function useFrame() {
  const [frame, setFrame] = useState(null);
  const onLayout = ({ nativeEvent: { layout } }) =>
    setFrame({ width: layout.width, height: layout.height });
  return [frame, onLayout];
}
