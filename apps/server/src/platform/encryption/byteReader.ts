import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

export type Bytes = AsyncIterable<Uint8Array>;

/** Reads a stream to its end and keeps nothing. */
export function drain(bytes: Bytes): Promise<void> {
  return finished(Readable.from(bytes).resume());
}

/** Takes pieces of a chosen length from a stream whose own chunks have any length. */
export class ByteReader {
  private readonly chunks: AsyncIterator<Uint8Array>;
  private rest: Uint8Array = new Uint8Array(0);

  constructor(source: Bytes) {
    this.chunks = source[Symbol.asyncIterator]();
  }

  /** Gives fewer bytes than asked only at the end of the stream. */
  async *stream(length: number): AsyncGenerator<Uint8Array> {
    let missing = length;
    while (missing > 0) {
      if (this.rest.length === 0) {
        const next = await this.chunks.next();
        if (next.done) return;
        this.rest = next.value;
      }
      const piece = this.rest.subarray(0, missing);
      this.rest = this.rest.subarray(piece.length);
      missing -= piece.length;
      yield piece;
    }
  }

  async read(length: number): Promise<Buffer> {
    const pieces: Uint8Array[] = [];
    for await (const piece of this.stream(length)) pieces.push(piece);
    return Buffer.concat(pieces);
  }

  async close(): Promise<void> {
    await this.chunks.return?.();
  }
}
