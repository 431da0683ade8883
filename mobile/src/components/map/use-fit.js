import { useEffect, useEffectEvent } from 'react';

const MAX_PADDING_SHARE = 0.8;

/** Whole points that leave the route some room, even on a map that large text has made low. */
function paddingWithin({ height }, { top, bottom, ...sides }) {
  const scale = Math.min(1, (height * MAX_PADDING_SHARE) / (top + bottom));
  return { ...sides, top: Math.round(top * scale), bottom: Math.round(bottom * scale) };
}

/** Calls `fit(padding)` when the view should change, and not on every render, which would undo a pan. */
export function useFit({ bounds, padding, frame }, fit) {
  const view = bounds && frame?.height > 0 ? JSON.stringify([bounds, padding, frame]) : null;
  const fitView = useEffectEvent(() => fit(paddingWithin(frame, padding)));
  useEffect(() => {
    if (view) fitView();
  }, [view]);
}
