import { getWorkbookName, readBody } from '../workbookFile';

function createResponse(chunks: number[][], contentLength: number) {
  const body = new ReadableStream<Uint8Array>({
    start: (controller) => {
      chunks.forEach((chunk) => controller.enqueue(Uint8Array.from(chunk)));
      controller.close();
    },
  });
  return new Response(body, { headers: { 'Content-Length': String(contentLength) } });
}

test("a team's name cannot make a path of the file name", () => {
  const period = { from: '2027-03-05', to: '2027-03-11' };

  expect(getWorkbookName('../U18/19: Äö', period)).toBe('U18 19 Äö 2027-03-05 to 2027-03-11.xlsx');
});

test('the chunks of a body are joined in order, with progress after each', async () => {
  const onProgress = jest.fn();

  const bytes = await readBody(createResponse([[1], [2, 3, 4]], 4), onProgress);

  expect(Array.from(bytes)).toEqual([1, 2, 3, 4]);
  expect(onProgress.mock.calls).toEqual([[0.25], [1]]);
});

test('a body that is shorter than its Content-Length is rejected', async () => {
  await expect(readBody(createResponse([[1]], 4), jest.fn())).rejects.toThrow(
    'The body has 1 bytes, but Content-Length is 4',
  );
});
