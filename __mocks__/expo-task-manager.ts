import type {TaskManagerTaskExecutor} from 'expo-task-manager';

export const definedTasks = new Map<string, TaskManagerTaskExecutor>();

export const defineTask = (name: string, run: TaskManagerTaskExecutor) =>
  void definedTasks.set(name, run);
