function addToGroup(groups, key, record) {
  groups.set(key, (groups.get(key) ?? new Set()).add(record));
}

/**
 * Finds the records that a row describes. `getKeys(values)` lists identifying
 * keys, strongest first, with '' for one that is missing. A row and a record
 * match when the strongest key of either is a key of the other, so a shared
 * phone never joins two emails.
 */
export class RecordIndex {
  #getKeys;
  #recordsByStrongestKey = new Map();
  #recordsByWeakerKey = new Map();

  constructor(getKeys) {
    this.#getKeys = values => getKeys(values).filter(Boolean);
  }

  addRecord(record) {
    const [strongestKey, ...weakerKeys] = this.#getKeys(record);
    addToGroup(this.#recordsByStrongestKey, strongestKey, record);
    for (const key of weakerKeys) {
      addToGroup(this.#recordsByWeakerKey, key, record);
    }
  }

  /** Assigns `changes` to `record`, and moves it to its new keys. */
  updateRecord(record, changes) {
    for (const key of this.#getKeys(record)) {
      this.#recordsByStrongestKey.get(key)?.delete(record);
      this.#recordsByWeakerKey.get(key)?.delete(record);
    }
    this.addRecord(Object.assign(record, changes));
  }

  /** The records that match `values` most closely. */
  findMatches(values) {
    const [strongestKey, ...weakerKeys] = this.#getKeys(values);
    const groups = [
      this.#recordsByStrongestKey.get(strongestKey),
      this.#recordsByWeakerKey.get(strongestKey),
      ...weakerKeys.map(key => this.#recordsByStrongestKey.get(key)),
    ];
    return [...(groups.find(group => group?.size > 0) ?? [])];
  }
}
