/**
 * A cache whose values grow with the length of their keys. It holds two generations of at most
 * `generationLength` key characters each, and drops what the newer one has not used.
 */
export class TextCache<Value> {
  private newEntries = new Map<string, Value>();
  private oldEntries = new Map<string, Value>();
  private newKeyLength = 0;

  constructor(private readonly generationLength: number) {}

  get(key: string): Value | undefined {
    const newValue = this.newEntries.get(key);
    if (newValue !== undefined) return newValue;
    const oldValue = this.oldEntries.get(key);
    if (oldValue !== undefined) this.set(key, oldValue);
    return oldValue;
  }

  /** A key determines its value, so setting it again changes nothing. */
  set(key: string, value: Value): void {
    if (this.newEntries.has(key)) return;
    if (this.newKeyLength + key.length > this.generationLength) {
      this.oldEntries = this.newEntries;
      this.newEntries = new Map();
      this.newKeyLength = 0;
    }
    this.newEntries.set(key, value);
    this.newKeyLength += key.length;
  }
}
