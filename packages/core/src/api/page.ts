export const PAGE_SIZE = 20;

export interface Page<T> {
  items: T[];
  /** The `cursor` of the next page; null on the last page. */
  next: string | null;
  /** Present on the first page only. */
  total?: number;
}
