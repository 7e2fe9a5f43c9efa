/** A fault in the input of a command, which is reported by its message alone. */
export class CatalogError extends Error {
  override name = 'CatalogError';
}
