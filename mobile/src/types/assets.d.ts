// Metro turns an imported asset into its id in the asset registry.
declare module '*.webp' {
  const assetId: number;
  export default assetId;
}

declare module '*.png' {
  const assetId: number;
  export default assetId;
}

declare module '*.db' {
  const assetId: number;
  export default assetId;
}

declare module '*.tflite' {
  const assetId: number;
  export default assetId;
}
