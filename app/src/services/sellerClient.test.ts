import { MINUTE_MS, type SellerRequest } from '@dangol/domain';
import { createOfflineServices } from '../../test/createTestServices';
import { createSellerClient, type SellerClient } from './sellerClient';

const INPUT = { memberId: 'member', delta: 100, note: '' };

let fetchSpy: jest.SpiedFunction<typeof fetch>;
let client: SellerClient;

beforeEach(() => {
  fetchSpy = jest.spyOn(globalThis, 'fetch');
  client = createSellerClient(createOfflineServices().functions);
});

afterEach(() => fetchSpy.mockRestore());

function respondWithSuccess(serverTimeMs: number = Date.now()): void {
  fetchSpy.mockResolvedValueOnce(Response.json({ result: { output: {}, serverTimeMs } }));
}

function respondWithRefusal(code: string): void {
  fetchSpy.mockResolvedValueOnce(
    Response.json(
      { error: { status: 'FAILED_PRECONDITION', message: code, details: { code } } },
      { status: 400 },
    ),
  );
}

function dropConnection(): void {
  fetchSpy.mockRejectedValueOnce(new TypeError('Network request failed'));
}

function adjustPoints(): Promise<unknown> {
  return client.call('adjustMemberPoints', 'store', INPUT).catch((error: unknown) => error);
}

function countDistinctRequestIds(): number {
  const requests = fetchSpy.mock.calls.map(
    ([, options]) => JSON.parse(options?.body as string) as { data: SellerRequest },
  );
  return new Set(requests.map(({ data }) => data.requestId)).size;
}

it("rejects with the server's code", async () => {
  respondWithRefusal('insufficient_points');

  expect(await adjustPoints()).toMatchObject({ code: 'insufficient_points' });
});

it('rejects with connection_failed when no response arrives', async () => {
  dropConnection();

  expect(await adjustPoints()).toMatchObject({ code: 'connection_failed' });
});

it('repeats the request id after an unknown outcome', async () => {
  dropConnection();
  dropConnection();
  respondWithSuccess();

  await adjustPoints();
  await adjustPoints();
  await adjustPoints();

  expect(countDistinctRequestIds()).toBe(1);
});

it('uses a new request id after a success', async () => {
  respondWithSuccess();
  respondWithSuccess();

  await adjustPoints();
  await adjustPoints();

  expect(countDistinctRequestIds()).toBe(2);
});

it("follows the server's clock", async () => {
  respondWithSuccess(Date.now() + 60 * MINUTE_MS);

  await adjustPoints();

  expect(Math.round((client.getServerNowMs() - Date.now()) / MINUTE_MS)).toBe(60);
});
