import type { KeyValueStorage } from "@potright/client";

/** AsyncStorage with a quota on the total length of its values, as in localStorage. */
export function createMemoryStorage(initialValues: Record<string, string> = {}) {
  const values = new Map(Object.entries(initialValues));
  let quota = Infinity;
  const getUsedLength = () => [...values.values()].reduce((sum, value) => sum + value.length, 0);

  const storage: KeyValueStorage = {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => {
      const growth = value.length - (values.get(key)?.length ?? 0);
      if (getUsedLength() + growth > quota) throw new Error("Storage quota exceeded");
      values.set(key, value);
    },
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()].sort(),
  };
  return {
    ...storage,
    values,
    getUsedLength,
    findKeys: (fragment: string) => [...values.keys()].filter((key) => key.includes(fragment)),
    setQuota: (maxLength: number) => {
      quota = maxLength;
    },
  };
}
