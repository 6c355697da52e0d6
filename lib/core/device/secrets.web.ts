export async function readSecret<Value>(name: string): Promise<Value | null> {
  return JSON.parse(localStorage.getItem(name) ?? 'null');
}

export async function writeSecret(name: string, value: unknown): Promise<void> {
  if (value === null) localStorage.removeItem(name);
  else localStorage.setItem(name, JSON.stringify(value));
}
