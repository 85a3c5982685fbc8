declare module '*.wav' {
  /** An asset's number on a phone, and its address in a browser. */
  const source: number | string;
  export default source;
}
