declare module '*.wasm' {
  const assetModule: string | number;
  export default assetModule;
}
