// Canvases for pdf.js to draw on, in a browser or on the server.

/** pdf.js fills with this colour in place of a shading that it can't draw, and so can cover a whole page. */
const PLACEHOLDER = 'hotpink';

interface Canvas {
  width: number;
  height: number;
  getContext(kind: '2d', options: object): object | null;
}

interface Surface {
  readonly canvas: Canvas;
  readonly context: object | null;
}

/** What pdf.js's `CanvasFactory` option constructs. */
interface CanvasFactory {
  create(width: number, height: number): Surface;
  reset(surface: Surface, width: number, height: number): void;
  destroy(surface: Surface): void;
}

/**
 * Makes a canvas leave such a shading out. An `operationsFilter` can't: it is given only places in an optimised list
 * of operations, which are not those of `getOperatorList`.
 */
export function withoutPlaceholder(canvas: Canvas): Surface {
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (context) {
    const inherited: object = Object.getPrototypeOf(context);
    Object.defineProperty(context, 'fillStyle', {
      configurable: true,
      get: (): unknown => Reflect.get(inherited, 'fillStyle', context),
      set(style: unknown): void {
        Reflect.set(inherited, 'fillStyle', style === PLACEHOLDER ? 'transparent' : style, context);
      },
    });
  }
  return { canvas, context };
}

/** Does the same for the canvases on which pdf.js draws a page's groups and masks. */
export function canvasFactoryOf(newCanvas: () => Canvas): new () => CanvasFactory {
  return class {
    create(width: number, height: number): Surface {
      return withoutPlaceholder(Object.assign(newCanvas(), { width, height }));
    }

    reset({ canvas }: Surface, width: number, height: number): void {
      Object.assign(canvas, { width, height });
    }

    destroy(surface: Surface): void {
      this.reset(surface, 0, 0);
    }
  };
}
