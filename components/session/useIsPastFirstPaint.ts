import { startTransition, useEffect, useState } from 'react';

/** The first frame measures the charts, and the second one draws them. */
const CHART_FRAME_COUNT = 2;

/** False until the top of the screen has been painted with its charts. */
export function useIsPastFirstPaint(): boolean {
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

  return isPastFirstPaint;
}
