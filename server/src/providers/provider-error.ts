/** Has a constant message and no `cause`, because an upstream error can quote the request text. */
export class ProviderError extends Error {
  override readonly name = 'ProviderError';

  constructor() {
    super('The provider request failed.');
  }
}
