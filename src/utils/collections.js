/** Returns a Map from each key to its items. Keys and items keep their input order. */
export const groupByKey = (items, getKey) => {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
};

export const removeDuplicates = (values) => [...new Set(values)];

/** Returns a stable, ascending copy. Keys are compared with < and >, not by locale. */
export const sortByKey = (items, getKey) =>
  items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((left, right) => Number(left.key > right.key) - Number(left.key < right.key))
    .map(({ item }) => item);

/** Returns a copy of values with value removed if it was present, else appended. */
export const toggleValue = (values, value) =>
  values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
