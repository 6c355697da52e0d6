export const AFTER_FIRST_UNLOCK = 0;
export const items = new Map();

function checked(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key provided to SecureStore: ${key}`);
  return key;
}

export const getItemAsync = jest.fn(async (key) => items.get(checked(key)) ?? null);
export const setItemAsync = jest.fn(async (key, value, _options) => void items.set(checked(key), value));
export const deleteItemAsync = jest.fn(async (key) => void items.delete(checked(key)));
