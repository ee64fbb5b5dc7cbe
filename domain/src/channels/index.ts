import type { Channel } from './channel';

export * from './channel';

export interface ChannelCollections {
  channels: Channel;
}

export interface ChannelActions {}

export type ChannelErrorCode = never;
