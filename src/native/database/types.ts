export type SqlValue = string | number | null;

export interface Sql {
  exec(script: string): Promise<void>;
  all<Row>(query: string, params?: SqlValue[]): Promise<Row[]>;
}
