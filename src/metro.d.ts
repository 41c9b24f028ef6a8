/// <reference types="expo/types/metro-require" />

// Metro resolves an asset to its module id.
declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}

declare module '*.css';
