import { constants, getPriority, setPriority } from 'node:os';
import { serveTasks } from '../workers/taskProcess';
import { computePlan } from './computePlan';

// The search fills every core, and its threads inherit this priority, so requests go first.
// A higher number is a lower priority, and only root may raise one.
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
serveTasks(computePlan);
