import { onPhoneReset, phone } from '../phone';

// What the system was asked to run outlives the app. What the code defines does not.
onPhoneReset(() => ({ scheduledTasks: new Map(), definedTasks: new Map() }));

export const BackgroundTaskResult = { Success: 1, Failed: 2 };

export const defineTask = (name, run) => void phone.definedTasks.set(name, run);
export const unregisterTaskAsync = async (name) => void phone.scheduledTasks.delete(name);

export async function registerTaskAsync(name, options) {
  if (!phone.definedTasks.has(name)) throw new Error(`Task '${name}' is not defined.`);
  if (!phone.scheduledTasks.has(name)) phone.scheduledTasks.set(name, options);
}

/** As the system does when it wakes the app. Resolves to each task's result. */
export const runScheduledTasks = () =>
  Promise.all([...phone.scheduledTasks.keys()].map((name) => phone.definedTasks.get(name)({})));
