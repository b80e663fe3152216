import EventSource from 'react-native-sse';

import { type EventStreams, STREAM_EVENT_NAMES, type StreamEventName } from '../application/ports';
import { getBackoffDelayMs } from '../domain/backoff';

export const eventStreams: EventStreams = {
  openStream({ url, headers, onEvent, onError }) {
    const source = new EventSource<StreamEventName>(url, {
      headers,
      timeoutBeforeConnection: 0,
      // The library does not report the end of a stream. It reconnects after this delay.
      pollingInterval: getBackoffDelayMs(2),
    });
    STREAM_EVENT_NAMES.forEach(name => source.addEventListener(name, () => onEvent(name)));
    source.addEventListener('error', event => onError(event.type === 'error' ? event.xhrStatus : 0));
    return () => {
      source.removeAllEventListeners();
      source.close();
    };
  },
};
