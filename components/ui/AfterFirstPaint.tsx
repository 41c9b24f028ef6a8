import { startTransition, useEffect, useState, type ReactNode } from 'react';

/** The first frame measures the charts, and the second one draws them. */
const CHART_FRAME_COUNT = 2;

/** Holds back `children`, which are low on the screen, until the top of the screen has been painted. */
export function AfterFirstPaint({ children }: { children: ReactNode }) {
  const [isPastFirstPaint, setIsPastFirstPaint] = useState(false);

  useEffect(() => {
    let frameId: number;
    function waitForFrames(frameCount: number) {
      if (frameCount === 0) startTransition(() => setIsPastFirstPaint(true));
      else frameId = requestAnimationFrame(() => waitForFrames(frameCount - 1));
    }
    waitForFrames(CHART_FRAME_COUNT);
    return () => cancelAnimationFrame(frameId);
  }, []);

  return isPastFirstPaint ? children : null;
}
