import type { Schemas } from '../../api/types';

export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** At 4 bytes each, they keep a file name within the 255 bytes that file systems allow. */
const MAX_NAME_CODE_POINTS = 50;

/** Returns "U18 2027-03-05 to 2027-03-11.xlsx", without the characters that a path or URI reserves. */
export function getWorkbookName(teamName: string, { from, to }: Schemas['Period']): string {
  const safeName = Array.from(teamName.replace(/[\\/:*?"<>|#%.[\]\s]+/g, ' '))
    .slice(0, MAX_NAME_CODE_POINTS)
    .join('');
  return `${safeName.trim()} ${from} to ${to}.xlsx`.trim();
}

/** Reads the whole body, and rejects when it breaks off. `onProgress` gets a fraction from 0 to 1. */
export async function readBody(
  response: Response,
  onProgress: (fraction: number) => void,
): Promise<Uint8Array<ArrayBuffer>> {
  const reader = response.body?.getReader();
  if (!reader) throw new Error('The response has no body');
  const expectedLength = Number(response.headers.get('Content-Length'));
  const chunks: Uint8Array[] = [];
  let length = 0;
  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    chunks.push(result.value);
    length += result.value.length;
    if (expectedLength > 0) onProgress(Math.min(length / expectedLength, 1));
  }
  if (length < expectedLength) {
    throw new Error(`The body has ${length} bytes, but Content-Length is ${expectedLength}`);
  }

  const bytes = new Uint8Array(length);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
