export const definedTasks = new Map();

export const defineTask = (name, run) => void definedTasks.set(name, run);
