import type { ImageSize } from '@domain/photos/photo';
import type { CardCapture } from '@domain/share/card-capture';

async function fetchDataUrl(url: string): Promise<string> {
  const blob = await (await fetch(url)).blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

async function inlineFontFile(rule: CSSRule): Promise<string> {
  const url =
    rule instanceof CSSFontFaceRule ? /url\("(.+?)"\)/.exec(rule.cssText)?.[1] : undefined;
  return url === undefined ? rule.cssText : rule.cssText.replace(url, await fetchDataUrl(url));
}

/** An SVG image loads no external resource, so the page's styles, fonts and photos go inside. */
async function createStandaloneHtml(element: HTMLElement): Promise<string> {
  const clone = document.importNode(element, true);
  for (const image of clone.querySelectorAll('img')) image.src = await fetchDataUrl(image.src);

  const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
  const style = document.createElement('style');
  style.textContent = (await Promise.all(rules.map(inlineFontFile))).join('\n');
  clone.append(style);
  return new XMLSerializer().serializeToString(clone);
}

async function createSvgImage(element: HTMLElement, size: ImageSize): Promise<HTMLImageElement> {
  // The computed size has fractions, and ignores the transforms of ancestors.
  const { width, height } = getComputedStyle(element);
  const html = await createStandaloneHtml(element);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size.width}" height="${size.height}"
    viewBox="0 0 ${parseFloat(width)} ${parseFloat(height)}" preserveAspectRatio="none">
    <foreignObject width="100%" height="100%" overflow="visible">${html}</foreignObject>
  </svg>`;
  const image = new Image();
  // A blob URL would taint the canvas.
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  return image;
}

/** Has the browser draw the view into a canvas, through an SVG `foreignObject`. */
export function createPreviewCardCapture(): CardCapture {
  let objectUrl: string | undefined;
  return {
    async captureView(view, size) {
      if (!(view instanceof HTMLElement)) throw new Error('view is not an HTMLElement');
      const canvas = new OffscreenCanvas(size.width, size.height);
      canvas.getContext('2d')?.drawImage(await createSvgImage(view, size), 0, 0);
      if (objectUrl !== undefined) URL.revokeObjectURL(objectUrl);
      objectUrl = URL.createObjectURL(await canvas.convertToBlob({ type: 'image/png' }));
      return objectUrl;
    },
  };
}
