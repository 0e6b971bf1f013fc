import { strToU8 } from 'fflate';

import { type Codec } from '../../services/services';
import { type FontFace } from '../../text/textLayout';
import { formatElement, type Attributes } from './xml';

/** A file in a data URI. Its base64 stays in bytes, because it may be many megabytes long. */
interface EmbeddedFile {
  prefix: string;
  bytes: Uint8Array;
  suffix: string;
}

interface EncodedImage {
  mimeType: string;
  bytes: Uint8Array;
}

/** The content of an SVG file's `defs` element. Each distinct definition is stored once. */
export class SvgDefinitions {
  private readonly idsByKey = new Map<string, string>();
  private readonly elements: string[] = [];
  private readonly files: EmbeddedFile[] = [];
  private idCount = 0;

  createId(): string {
    return `d${++this.idCount}`;
  }

  /** Returns the `url()` by which an attribute refers to the element. */
  defineElement(name: string, attributes: Attributes, content: string): string {
    const id = this.getOrDefineId(formatElement(name, attributes, content), (newId) =>
      this.elements.push(formatElement(name, { id: newId, ...attributes }, content)),
    );
    return `url(#${id})`;
  }

  /** Returns the id of an image that fills the unit square. */
  defineImage(key: unknown, encodeImage: () => EncodedImage): string {
    return this.getOrDefineId(JSON.stringify(key), (id) => {
      const { mimeType, bytes } = encodeImage();
      const prefix = `<image id="${id}" width="1" height="1" preserveAspectRatio="none" xlink:href="data:${mimeType};base64,`;
      this.files.push({ prefix, bytes, suffix: '"/>' });
    });
  }

  /** Embeds the whole font: a viewer shapes the text again, and the user may edit it. */
  defineFont({ id, familyName, weight, italic, bytes }: FontFace): void {
    this.getOrDefineId(id, () => {
      const descriptors = `font-family:'${familyName}';font-weight:${weight};font-style:${italic ? 'italic' : 'normal'}`;
      const prefix = `<style>@font-face{${descriptors};src:url(data:font/ttf;base64,`;
      this.files.push({ prefix, bytes, suffix: ')}</style>' });
    });
  }

  async encodeDefinitions(codec: Codec): Promise<Uint8Array[]> {
    const chunks: Uint8Array[] = [strToU8(this.elements.join('\n'))];
    for (const { prefix, bytes, suffix } of this.files) {
      chunks.push(strToU8(`\n${prefix}`), await codec.encodeBase64(bytes), strToU8(suffix));
    }
    return chunks;
  }

  private getOrDefineId(key: string, addDefinition: (id: string) => void): string {
    const existingId = this.idsByKey.get(key);
    if (existingId) return existingId;
    const id = this.createId();
    this.idsByKey.set(key, id);
    addDefinition(id);
    return id;
  }
}
