import type { ScheduledJob } from '../core/scheduledJob';

export const broadcastJobs: ScheduledJob[] = [];
