import type {Page} from '@pumpsetu/domain';

/** A response body that is already JSON. It bypasses the response schema, so it must match it. */
export class SerializedJson {
  readonly text: string;

  constructor(text: string) {
    this.text = text;
  }
}

/** Serializes a page whose `items` are already JSON. */
export function serializePage({
  items,
  page,
  size,
  hasMore,
}: Page<string>): SerializedJson {
  return new SerializedJson(
    `{"items":[${items.join(',')}],"page":${page},"size":${size},"hasMore":${hasMore}}`,
  );
}
