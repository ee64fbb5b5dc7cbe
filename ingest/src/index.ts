import { runSupervisor } from './runSupervisor';

void runSupervisor(process.env);
