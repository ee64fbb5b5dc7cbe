import type { Log } from './logging';
import type { MediaServer } from './mediaServer';
import type { IngestSettings } from './settings';
import type { SendEvent } from './webhookClient';

export interface IngestContext {
  settings: IngestSettings;
  mediaServer: MediaServer;
  sendEvent: SendEvent;
  log: Log;
}
