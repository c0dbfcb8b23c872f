import { ApiError } from '../../src/utils/api/ApiError.js';
import { chatRequestSchema } from '../../src/utils/api/chatSchemas.js';
import { supportSubmissionSchema } from '../../src/utils/api/supportSchemas.js';

export const CANNED_REPLY = {
  text: 'Measure twice.',
  link: { label: 'Open Settings', route: 'Settings' },
};

function createEndpointMock(requestSchema, createResponse) {
  return jest.fn(async body => {
    if (!requestSchema.safeParse(body).success) throw new ApiError('rejected');
    return createResponse(body);
  });
}

/** ChatClient and SupportClient fakes. Their methods are Jest mocks, so a test can add an error or a delay. */
export function createFakeApiClients() {
  return {
    chat: { requestReply: createEndpointMock(chatRequestSchema, () => CANNED_REPLY) },
    support: {
      submitRequest: createEndpointMock(supportSubmissionSchema, ({ id }) => ({ id, status: 'received' })),
    },
  };
}

/** Keeps the next call of `endpointMock` pending. Returns a function that resolves it. */
export function deferNextResponse(endpointMock) {
  let resolveResponse;
  endpointMock.mockReturnValueOnce(
    new Promise(resolve => {
      resolveResponse = resolve;
    }),
  );
  return resolveResponse;
}
