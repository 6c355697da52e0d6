export const BackgroundTaskResult = { Success: 1, Failed: 2 };
export const registeredTasks = new Map();

export const registerTaskAsync = async (name, options) => void registeredTasks.set(name, options);
export const unregisterTaskAsync = async (name) => void registeredTasks.delete(name);
