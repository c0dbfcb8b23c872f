export const SUPPORT_SUBMISSION = {
  id: 'request-1',
  name: 'Test Quilter',
  email: 'quilter@example.com',
  topic: 'calculators',
  message: 'My backing came out short.',
  diagnostics: null,
};

export const CHAT_REQUEST = { messages: [{ role: 'user', text: 'How do I cancel my subscription?' }] };
