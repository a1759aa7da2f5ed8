import { Gesture, type GestureTouchEvent, type PanGesture } from "react-native-gesture-handler";
import type { TouchEvent } from "../../ceph/touches";
import { isEcho } from "../tappable/echo";

/**
 * One pan gesture, used only for its raw touches. The stock pan and pinch lose distance as they
 * start and let a three-finger tap through.
 */
export function touchGesture(onTouch: (event: TouchEvent) => void): PanGesture {
  const send = (phase: TouchEvent["phase"], event: GestureTouchEvent): void =>
    onTouch({
      phase,
      fingers: event.changedTouches,
      touching: event.numberOfTouches,
      time: Date.now(),
    });

  // Callbacks that are written in the chain, or named in it, would be made into worklets.
  const on = {
    down(event: GestureTouchEvent): void {
      const [finger] = event.changedTouches;
      const echo =
        event.numberOfTouches === 1 &&
        finger &&
        isEcho({ x: finger.absoluteX, y: finger.absoluteY });
      if (!echo) send("down", event);
    },
    move: (event: GestureTouchEvent): void => send("move", event),
    up: (event: GestureTouchEvent): void => send("up", event),
    cancel: (event: GestureTouchEvent): void => send("cancel", event),
  };
  return Gesture.Pan()
    .withTestId("film-touches")
    .runOnJS(true)
    .minDistance(0)
    .onTouchesDown(on.down)
    .onTouchesMove(on.move)
    .onTouchesUp(on.up)
    .onTouchesCancelled(on.cancel);
}
