import {AppError, IMPORT_LIMITS} from '@pumpsetu/domain';
import {StringDecoder} from 'node:string_decoder';
import {crc32} from 'node:zlib';
import {Parser} from 'saxen';
import yauzl, {type Entry} from 'yauzl';

/** Tag and attribute names have no namespace prefix. */
interface XmlVisitor {
  onOpenTag(
    tag: string,
    getAttribute: (name: string) => string | undefined,
  ): void;
  onCloseTag?(tag: string, text: string): void;
  shouldStop?(): boolean;
}

export type VisitXml = (path: string, visitor: XmlVisitor) => Promise<void>;

// Excel's longest cell is 32,767 characters.
const MAX_BYTES_BETWEEN_TAGS = 2 ** 20;

function removePrefix(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

async function parseEntry(
  chunks: AsyncIterable<Buffer>,
  entry: Entry,
  visitor: XmlVisitor,
): Promise<void> {
  const parser = new Parser();
  const decoder = new StringDecoder();
  let text = '';
  let bytesSinceTag = 0;
  let checksum = 0;

  parser.on('openTag', (tag, getAttributes, decode) => {
    text = '';
    bytesSinceTag = 0;
    visitor.onOpenTag(removePrefix(tag), name => {
      const attributes = getAttributes();
      const key = Object.keys(attributes).find(
        candidate => removePrefix(candidate) === name,
      );
      return key && decode(attributes[key] ?? '');
    });
  });
  parser.on('text', (fragment, decode) => (text += decode(fragment)));
  parser.on('cdata', fragment => (text += fragment));
  parser.on('closeTag', tag => visitor.onCloseTag?.(removePrefix(tag), text));

  for await (const chunk of chunks) {
    if (bytesSinceTag > MAX_BYTES_BETWEEN_TAGS) {
      throw new AppError('too_much_data');
    }
    bytesSinceTag += chunk.length;
    checksum = crc32(chunk, checksum);
    parser.write(decoder.write(chunk));
    if (visitor.shouldStop?.()) {
      return;
    }
  }
  parser.end();
  if (checksum !== entry.crc32) {
    throw new AppError('import_unreadable');
  }
}

export function rethrowAsUnreadable(error: unknown): never {
  throw error instanceof AppError ? error : new AppError('import_unreadable');
}

async function listEntries(zip: yauzl.ZipFile): Promise<Map<string, Entry>> {
  const entries = new Map<string, Entry>();
  let unpackedBytes = 0;
  for await (const entry of zip.eachEntry()) {
    // yauzl fails a stream that exceeds its declared `uncompressedSize`.
    unpackedBytes += entry.uncompressedSize;
    if (unpackedBytes > IMPORT_LIMITS.unpackedBytes) {
      throw new AppError('import_unpacks_too_large', {
        limit: IMPORT_LIMITS.unpackedBytes / 2 ** 20,
      });
    }
    entries.set(`/${entry.fileName.toLowerCase()}`, entry);
  }
  return entries;
}

/** Opens a ZIP archive of XML files, each of which is parsed as a stream. */
export async function openXmlArchive(bytes: Buffer): Promise<VisitXml> {
  const zip = await yauzl.fromBufferPromise(bytes);
  const entries = await listEntries(zip);
  return async (path, visitor) => {
    const entry = entries.get(path.toLowerCase());
    if (!entry) {
      throw new AppError('import_unreadable');
    }
    await zip
      .openReadStreamPromise(entry)
      .then(chunks => parseEntry(chunks, entry, visitor))
      .catch(rethrowAsUnreadable);
  };
}
