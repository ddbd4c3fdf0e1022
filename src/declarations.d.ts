/// <reference types="expo/types" />

/** Metro turns a bundled file into an asset id. */
declare module '*.ttf' {
  const asset: number;
  export default asset;
}
declare module '*.zip' {
  const asset: number;
  export default asset;
}
declare module '*.wav' {
  const asset: number;
  export default asset;
}
declare module '*.pbf' {
  const asset: number;
  export default asset;
}
