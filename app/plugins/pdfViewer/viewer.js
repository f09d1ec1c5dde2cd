import { getDocument } from 'unpdf/pdfjs';

/** Twice the screen resolution keeps a table legible when zoomed in; the maximum bounds memory use. */
const CANVAS_WIDTH_PX = Math.min(2000, window.screen.width * window.devicePixelRatio * 2);

/** `fetch` cannot read a file URL. */
function readFile(uri) {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('GET', uri);
    request.responseType = 'arraybuffer';
    request.onload = () => resolve(request.response);
    request.onerror = reject;
    request.send();
  });
}

function reportError(error) {
  window.ReactNativeWebView.postMessage(String(error));
}

/** Only pages near the viewport hold pixels, so that a report of any length fits in memory. */
function appendPage(pdf, pageNumber, aspectRatio) {
  const canvas = Object.assign(document.createElement('canvas'), { width: 1, height: 1 });
  canvas.style.aspectRatio = aspectRatio;
  document.body.append(canvas);

  async function updateCanvas(isNearViewport) {
    if (!isNearViewport) {
      Object.assign(canvas, { width: 1, height: 1 });
      return;
    }
    const page = await pdf.getPage(pageNumber);
    const scale = CANVAS_WIDTH_PX / page.getViewport({ scale: 1 }).width;
    const viewport = page.getViewport({ scale });
    Object.assign(canvas, { width: viewport.width, height: viewport.height });
    canvas.style.aspectRatio = viewport.width / viewport.height;
    await page.render({ canvas, viewport }).promise;
    page.cleanup();
  }

  // pdf.js refuses a second render on a canvas until the first has finished.
  let previousUpdate = Promise.resolve();
  const observer = new IntersectionObserver(
    (entries) => {
      const { isIntersecting } = entries[entries.length - 1];
      previousUpdate = previousUpdate.then(() => updateCanvas(isIntersecting)).catch(reportError);
    },
    { root: document, rootMargin: '50% 0px' },
  );
  observer.observe(canvas);
}

/** The URL fragment holds the encoded URI of the PDF. */
async function showDocument() {
  const data = await readFile(decodeURIComponent(window.location.hash.slice(1)));
  const pdf = await getDocument({ data, isEvalSupported: false }).promise;
  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    appendPage(pdf, pageNumber, width / height);
  }
}

window.addEventListener('load', () => showDocument().catch(reportError));
