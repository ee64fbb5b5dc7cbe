import type { ScheduledJob } from '../core/scheduledJob';
import { purgeDueStores } from './purgeStores';

export const storeJobs: ScheduledJob[] = [purgeDueStores];
