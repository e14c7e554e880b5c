declare module '*.ttf' {
  /** An asset id on phones, an address on the web. */
  const source: number | string;
  export default source;
}
