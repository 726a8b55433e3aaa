declare module '*.sql' {
  const statements: string;
  export default statements;
}

declare module '*.jpg' {
  const assetId: number;
  export default assetId;
}

declare module '*.tflite' {
  const assetId: number;
  export default assetId;
}

declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}
