/** An element that makes Android's manifest merger drop a library's element of the same name. */
export function createManifestRemoval(name: string): {
  $: { 'android:name': string; 'tools:node': 'remove' };
} {
  return { $: { 'android:name': name, 'tools:node': 'remove' } };
}
