import { chatReplySchema } from '../../src/utils/api/chatSchemas.js';
import { CHAT_REQUEST, SUPPORT_SUBMISSION } from '../support/apiSamples.js';

const REJECTION = { code: 'rejected', isRetryable: false };

/** `createClients` resolves to `{ chat, support }`. */
export function describeApiClientsContract(name, createClients) {
  describe(`ChatClient and SupportClient contract: ${name}`, () => {
    let chat;
    let support;
    beforeEach(async () => {
      ({ chat, support } = await createClients());
    });

    test('a question resolves to a valid reply', async () => {
      expect(chatReplySchema.safeParse(await chat.requestReply(CHAT_REQUEST)).error).toBeUndefined();
    });

    test('an empty thread is rejected', async () => {
      await expect(chat.requestReply({ messages: [] })).rejects.toMatchObject(REJECTION);
    });

    test('a support request and its resend resolve to the same receipt', async () => {
      const expectedReceipt = { id: SUPPORT_SUBMISSION.id, status: 'received' };
      expect(await support.submitRequest(SUPPORT_SUBMISSION)).toEqual(expectedReceipt);
      expect(await support.submitRequest(SUPPORT_SUBMISSION)).toEqual(expectedReceipt);
    });

    test('a support request with an invalid email is rejected', async () => {
      await expect(support.submitRequest({ ...SUPPORT_SUBMISSION, email: 'none' })).rejects.toMatchObject(
        REJECTION,
      );
    });
  });
}
