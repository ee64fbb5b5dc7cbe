import type { ScheduledJob } from '../core/scheduledJob';

export const billingJobs: ScheduledJob[] = [];
