import { constants, setPriority } from 'node:os';
import { serveTasks } from '../workers/taskProcess';
import { computePlan } from './computePlan';

// The search fills every core, and its threads inherit this priority, so requests go first.
setPriority(constants.priority.PRIORITY_BELOW_NORMAL);
serveTasks(computePlan);
