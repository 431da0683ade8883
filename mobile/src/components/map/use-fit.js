import { useEffect, useEffectEvent } from 'react';

/** Calls `fit` when the view should change, and not on every render, which would undo a pan. */
export function useFit({ bounds, padding, frame }, fit) {
  const view = bounds && frame?.height > 0 ? JSON.stringify([bounds, padding, frame]) : null;
  const fitView = useEffectEvent(fit);
  useEffect(() => {
    if (view) fitView();
  }, [view]);
}
