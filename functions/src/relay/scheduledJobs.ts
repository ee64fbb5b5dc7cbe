import type { ScheduledJob } from '../core/scheduledJob';

export const relayJobs: ScheduledJob[] = [];
