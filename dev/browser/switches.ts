// Read at load, because the router replaces the query string on navigation.
const launchParameters = new URLSearchParams(window.location.search);

/** Returns the value of the query parameter `name` when it is one of `values`, and otherwise the first of them. */
export function readSwitch<Value extends string>(name: string, values: readonly [Value, ...Value[]]): Value {
  return values.find((value) => value === launchParameters.get(name)) ?? values[0];
}

export function readSharedText(): string | null {
  return launchParameters.get('share');
}
