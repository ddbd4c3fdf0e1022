export interface KeyValue {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
}
