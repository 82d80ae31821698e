/** A response body that is already JSON. It bypasses the response schema, so it must match it. */
export class SerializedJson {
  readonly text: string;

  constructor(text: string) {
    this.text = text;
  }
}
