import type { ScheduledJob } from '../core/scheduledJob';

export const storeJobs: ScheduledJob[] = [];
