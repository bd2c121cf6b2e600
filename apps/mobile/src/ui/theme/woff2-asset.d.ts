declare module '*.woff2' {
  const assetModule: string | number;
  export default assetModule;
}
