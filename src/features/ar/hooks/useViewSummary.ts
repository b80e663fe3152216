import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';

import type { TrackerSettings, ViewSummary, ViewTracker } from '../application/ViewTracker';

const SUMMARY_INTERVAL_MS = 200;

/** Applies `settings`, and polls for the buildings in view, so that the sensors' rate is never React's. */
export function useViewSummary(tracker: ViewTracker, settings: TrackerSettings, isActive: boolean): ViewSummary | null {
  const [summary, setSummary] = useState<ViewSummary | null>(null);

  useEffect(() => {
    tracker.configure(settings);
    let published = tracker.summarizeView();
    setSummary(published);
    if (!isActive) {
      return undefined;
    }
    const timer = setInterval(() => {
      const latest = tracker.summarizeView();
      if (!shallow(latest?.labelled, published?.labelled) || !shallow(latest?.inView, published?.inView)) {
        published = latest;
        setSummary(latest);
      }
    }, SUMMARY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [tracker, settings, isActive]);

  return summary;
}
