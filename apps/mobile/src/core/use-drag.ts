import { useEffect, useRef, useState } from 'react';
import { PanResponder, type GestureResponderHandlers } from 'react-native';

/** A finger that has moved less than this is still tapping. */
const SLOP = 10;
const COASTING_MS = 150;

interface Drag {
  /** Whether a touch that begins on this view may become a drag. */
  mayBeginOn?: (target: unknown) => boolean;
  onMove: (distance: number) => void;
  /** Given how far it would travel, coasting for a moment. A drag that is cut off travels nowhere. */
  onEnd: (travel: number) => void;
}

/** Gives the props that let a view be dragged along one axis. */
export function useDrag(axis: 'x' | 'y', drag: Drag): GestureResponderHandlers {
  const latest = useRef(drag);
  useEffect(() => void (latest.current = drag));
  const mayDrag = useRef(true);
  // eslint-disable-next-line react-hooks/refs -- The responder reads them only during a touch.
  const [responder] = useState(() =>
    PanResponder.create({
      onStartShouldSetPanResponderCapture: ({ target }) => {
        mayDrag.current = latest.current.mayBeginOn?.(target) ?? true;
        return false;
      },
      onMoveShouldSetPanResponder: (_, gesture) =>
        mayDrag.current && Math.abs(gesture[`d${axis}`]) > SLOP,
      onPanResponderMove: (_, gesture) => latest.current.onMove(gesture[`d${axis}`]),
      onPanResponderRelease: (_, gesture) =>
        latest.current.onEnd(gesture[`d${axis}`] + gesture[`v${axis}`] * COASTING_MS),
      onPanResponderTerminate: () => latest.current.onEnd(0),
    }),
  );
  return responder.panHandlers;
}
