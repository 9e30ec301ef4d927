import { holdsAll, sieveOf, triplesIn, type Sieve } from './triples';

export type Text = [id: string, text: string];

/** Neighbours by id, a line each. */
interface Block {
  firstId: string;
  ids: string;
  texts: string;
  sieve: Sieve;
}

function textsOf({ ids, texts }: Block): Text[] {
  const lines = texts.split('\n');
  return ids.split('\n').map((id, at) => [id, lines[at] as string]);
}

function blockOf(texts: Text[]): Block {
  const lines = texts.map(([, text]) => text.replaceAll('\n', ' ')).join('\n');
  return {
    firstId: texts[0]?.[0] ?? '',
    ids: texts.map(([id]) => id).join('\n'),
    texts: lines,
    sieve: sieveOf(lines),
  };
}

function inOrder(texts: Iterable<Text>): Text[] {
  return Array.from(texts).sort(([one], [other]) => (one < other ? -1 : 1));
}

/** Texts by id, packed into long strings. Those take a third of the memory, and most are ruled out unread. */
export class TextBlocks {
  private blocks = [blockOf([])];

  constructor(private readonly blockSize = 256) {}

  /** Adds each text, or replaces the one that its id had. */
  put(texts: Text[]): void {
    const waiting = inOrder(texts).reverse();
    this.blocks = this.blocks.flatMap((block, at, blocks) => {
      const end = blocks[at + 1]?.firstId;
      const own = waiting.splice(waiting.findLastIndex(([id]) => end !== undefined && id >= end) + 1);
      return own.length > 0 ? this.cut(inOrder(new Map([...textsOf(block), ...own]))) : block;
    });
  }

  /** The highest ids below `before` whose text has all the words. A word is not empty, and has no line break. */
  find(words: string[], count: number, before?: string): string[] {
    const matches = (text: string): boolean => words.every((word) => text.includes(word));
    const isBelow = (id: string): boolean => !before || id < before;
    const triples = words.flatMap(triplesIn);
    const found: string[] = [];
    for (let at = this.blocks.length - 1; at >= 0 && found.length < count; at -= 1) {
      const block = this.blocks[at] as Block;
      if (!isBelow(block.firstId) || !holdsAll(block.sieve, triples) || !matches(block.texts)) continue;
      for (const [id, text] of textsOf(block).reverse()) if (isBelow(id) && matches(text)) found.push(id);
    }
    return found.slice(0, count);
  }

  private cut(texts: Text[]): Block[] {
    const size = Math.ceil(texts.length / Math.ceil(texts.length / this.blockSize));
    const blocks: Block[] = [];
    for (let start = 0; start < texts.length; start += size) blocks.push(blockOf(texts.slice(start, start + size)));
    return blocks;
  }
}
