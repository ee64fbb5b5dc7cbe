import type { ScheduledJob } from '../core/scheduledJob';
import { suspendExpiredStores } from './suspendExpiredStores';

export const billingJobs: ScheduledJob[] = [suspendExpiredStores];
