declare module 'currency-symbol-map/map' {
  const symbols: Record<string, string>;
  export default symbols;
}
