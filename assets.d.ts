declare module '*.ttf' {
  /** The file's address, on the web. */
  const source: string;
  export default source;
}
