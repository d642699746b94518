/** What a screen needs from a query. A TanStack Query result satisfies it too. */
export interface QueryView<Data> {
  /** Undefined until there is something to show. */
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}
