/** Text that the user picked, pasted or typed. */
export interface TextSource {
  /** The file's name, or "Pasted text". */
  name: string;
  text: string;
}
