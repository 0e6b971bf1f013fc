import { expandBounds, type Bounds } from '../../geometry/bounds';
import { IDENTITY_MATRIX, multiplyMatrices, type Matrix } from '../../geometry/matrix';
import { writeSubpaths, type PathGeometry, type Subpath } from '../../geometry/path';
import { formatMatrix, formatNumber } from '../vector/numberFormat';
import { type PdfDictionary, type PdfFile, type PdfReference } from './PdfFile';

type ResourceType = 'ExtGState' | 'Font' | 'Pattern' | 'Shading' | 'XObject';

export const ISOLATED_GROUP: PdfDictionary = { S: 'Transparency', CS: 'DeviceRGB', I: true };

/** A form is clipped to its box, which must not cut antialiased edges. */
const FORM_MARGIN_PX = 2;

/** The operators and resources of one page or form. */
export class ContentStream {
  readonly resources: Partial<Record<ResourceType, PdfDictionary>> = {};
  private readonly operators: string[] = [];

  /** `matrix` is the current transform. A pattern does not inherit it and must repeat it. */
  constructor(
    readonly file: PdfFile,
    public matrix: Matrix = IDENTITY_MATRIX,
  ) {}

  getContent(): string {
    return this.operators.join('\n');
  }

  addOperator(operator: string): void {
    this.operators.push(operator);
  }

  /** Returns the name by which operators refer to the resource. */
  addResource(type: ResourceType, reference: PdfReference): string {
    const name = `R${reference.id}`;
    (this.resources[type] ??= {})[name] = reference;
    return `/${name}`;
  }

  /** Restores the transform, the clip and the paint after `drawContent`. */
  drawInSavedState(drawContent: () => void): void {
    const savedMatrix = this.matrix;
    this.addOperator('q');
    drawContent();
    this.addOperator('Q');
    this.matrix = savedMatrix;
  }

  applyMatrix(matrix: Matrix): void {
    this.matrix = multiplyMatrices(this.matrix, matrix);
    this.addOperator(`${formatMatrix(matrix)} cm`);
  }

  applyGraphicsState(state: PdfReference): void {
    this.addOperator(`${this.addResource('ExtGState', state)} gs`);
  }

  /** What is drawn next is opaque where `drawMask` paints white and invisible where it is black. */
  applySoftMask(bounds: Bounds, drawMask: (stream: ContentStream) => void): void {
    const form = this.createForm(bounds, ISOLATED_GROUP, drawMask);
    this.applyGraphicsState(this.file.addObject({ SMask: { S: 'Luminosity', G: form } }));
  }

  addPath(subpaths: readonly Subpath[]): void {
    const formatPoint = (x: number, y: number) => `${formatNumber(x)} ${formatNumber(y)}`;
    writeSubpaths(subpaths, {
      moveTo: (x, y) => this.addOperator(`${formatPoint(x, y)} m`),
      lineTo: (x, y) => this.addOperator(`${formatPoint(x, y)} l`),
      cubicTo: (x1, y1, x2, y2, x, y) =>
        this.addOperator(`${formatPoint(x1, y1)} ${formatPoint(x2, y2)} ${formatPoint(x, y)} c`),
      close: () => this.addOperator('h'),
    });
  }

  fillPath({ subpaths, fillRule }: PathGeometry): void {
    // A viewer draws the fill of a straight line as a hairline, where Skia draws nothing.
    const filledSubpaths = subpaths.filter(hasInterior);
    if (filledSubpaths.length === 0) return;
    this.addPath(filledSubpaths);
    this.addOperator(fillRule === 'evenodd' ? 'f*' : 'f');
  }

  clipToPath({ subpaths, fillRule }: PathGeometry): void {
    this.addPath(subpaths);
    this.addOperator(fillRule === 'evenodd' ? 'W* n' : 'W n');
  }

  /** Draws a form or an image. */
  drawObject(reference: PdfReference): void {
    this.addOperator(`${this.addResource('XObject', reference)} Do`);
  }

  /** Without a `group`, the form's content blends with the page as if it were drawn directly. */
  createForm(
    bounds: Bounds,
    group: PdfDictionary | undefined,
    drawContent: (stream: ContentStream) => void,
  ): PdfReference {
    const stream = new ContentStream(this.file);
    drawContent(stream);
    const dictionary = {
      Type: 'XObject',
      Subtype: 'Form',
      BBox: convertToPdfRectangle(expandBounds(bounds, FORM_MARGIN_PX)),
      Group: group,
      Resources: stream.resources,
    };
    return this.file.addObject(dictionary, stream.getContent());
  }

  /** Composites the content on its own, then with the current opacity, blend mode and mask. */
  drawIsolatedGroup(bounds: Bounds, drawContent: (stream: ContentStream) => void): void {
    this.drawObject(this.createForm(bounds, ISOLATED_GROUP, drawContent));
  }
}

export function convertToPdfRectangle({ x, y, width, height }: Bounds): number[] {
  return [x, y, x + width, y + height];
}

function hasInterior({ points }: Subpath): boolean {
  return points.length > 2 || points.some(({ inHandle, outHandle }) => inHandle ?? outHandle);
}
