export type SqlValue = string | number | null;

export interface Sql {
  exec(script: string): Promise<void>;
  all<Row>(query: string, params?: SqlValue[]): Promise<Row[]>;
}

export interface DatabaseFiles {
  /** Gives the file's one connection. A file that does not exist is made. */
  open(name: string): Promise<Sql>;
  /** Copies page for page, over whatever `to` holds. */
  copy(from: string, to: string): Promise<void>;
  /** Closes and deletes the file, if it exists. */
  remove(name: string): Promise<void>;
}
