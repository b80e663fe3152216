import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';

import type { TrackerSettings, ViewSummary, ViewTracker } from '../application/ViewTracker';

const REFRESH_INTERVAL_MS = 200;

/** Applies `settings`, and refreshes the labels on a timer, so that a sensor sample never causes a render. */
export function useViewSummary(tracker: ViewTracker, settings: TrackerSettings, isActive: boolean): ViewSummary | null {
  const [summary, setSummary] = useState<ViewSummary | null>(null);

  useEffect(() => {
    tracker.configure(settings);
    let published = tracker.refreshLabels();
    setSummary(published);
    if (!isActive) {
      return undefined;
    }
    const timer = setInterval(() => {
      const latest = tracker.refreshLabels();
      if (!shallow(latest?.labelled, published?.labelled) || !shallow(latest?.inView, published?.inView)) {
        published = latest;
        setSummary(latest);
      }
    }, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [tracker, settings, isActive]);

  return summary;
}
