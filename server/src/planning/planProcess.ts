import { serveTasks } from '../workers/taskProcess';
import { computePlan } from './computePlan';

serveTasks(computePlan);
